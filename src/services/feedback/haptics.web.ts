import type { HapticKind } from './haptics';

const VIBRATION_PATTERNS_MS: Record<HapticKind, number[]> = {
  selection: [10],
  impact: [40],
  success: [40, 100, 40],
  warning: [60, 100, 60],
  error: [60, 100, 60, 100, 60],
};

export function playHaptic(kind: HapticKind): void {
  // Safari has no Vibration API.
  if ('vibrate' in navigator) navigator.vibrate(VIBRATION_PATTERNS_MS[kind]);
}
