import * as Notifications from 'expo-notifications';

import type { NotificationPermission } from './notifier.types';

// The calls to expo-notifications that Android and iOS share.

export function toPermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'prompt' : 'denied';
}

export async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
}
