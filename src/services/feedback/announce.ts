import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` without moving its focus. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
