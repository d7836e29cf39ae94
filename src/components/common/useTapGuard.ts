import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

/** A view can appear under a finger that was aiming at something else, or is double-tapping. */
export const TAP_GUARD_MS = 500;

/** A style that ignores taps for `TAP_GUARD_MS` after mounting and after `viewKey` changes. */
export function useTapGuard(viewKey: string | number) {
  const [readyViewKey, setReadyViewKey] = useState<string | number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadyViewKey(viewKey), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [viewKey]);
  return readyViewKey === viewKey ? null : styles.guarded;
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
