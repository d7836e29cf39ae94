import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdleTimeout } from '../../hooks/bedside/useIdleTimeout';
import { useNightTheme } from '../../hooks/bedside/useNightTheme';
import { useAppTheme } from '../../theme';

export const DIM_TIMEOUT_MS = 30_000;

interface NightDimmerProps {
  /** False while the screen shows a call or a warning. */
  canDim: boolean;
  activityKey: string;
}

/** Darkens an unused screen at night. Touches pass through it, so the first tap still calls. */
export function NightDimmer({ canDim, activityKey }: NightDimmerProps) {
  const { colors } = useAppTheme();
  const isActive = useNightTheme() && canDim;
  const [idleKey, setIdleKey] = useState<string | null>(null);
  useIdleTimeout(isActive ? DIM_TIMEOUT_MS : null, activityKey, () => setIdleKey(activityKey));
  if (!isActive || idleKey !== activityKey) return null;
  return (
    <View
      testID="night-dimmer"
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.backdrop }]}
    />
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
