import * as Haptics from 'expo-haptics';

type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  HAPTIC_EFFECTS[kind]().catch((error: unknown) => console.warn(`Haptic "${kind}" failed`, error));
}
