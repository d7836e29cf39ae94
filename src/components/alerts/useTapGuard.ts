import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

/** An alert can appear under a finger that was aiming at something else. */
export const TAP_GUARD_MS = 500;

/** A style that ignores taps for `TAP_GUARD_MS` after mounting and after `requestId` changes. */
export function useTapGuard(requestId: string) {
  const [readyRequestId, setReadyRequestId] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadyRequestId(requestId), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [requestId]);
  return readyRequestId === requestId ? null : styles.guarded;
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
