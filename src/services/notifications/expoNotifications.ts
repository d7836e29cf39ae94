import * as Notifications from 'expo-notifications';

import { getChannelId, DISCONNECTED_NOTIFICATION_ID, getSoundFileName } from './channels';
import type { NotificationContent, NotificationPermission, Notifier } from './notifier.types';

// The calls to expo-notifications that Android and iOS share.

export function toPermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'prompt' : 'denied';
}

export function toContentInput(
  content: NotificationContent,
): Notifications.NotificationContentInput {
  return {
    title: content.title,
    body: content.body,
    data: content.link,
    sound: getSoundFileName(content.sound),
    interruptionLevel: content.sound === 'notice' ? 'active' : 'timeSensitive',
  };
}

export const sharedMethods = {
  async requestPermission() {
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  },

  async scheduleDisconnected(content, delaySeconds) {
    // A request replaces the pending one with the same identifier, but not one already shown.
    await Notifications.scheduleNotificationAsync({
      identifier: DISCONNECTED_NOTIFICATION_ID,
      content: toContentInput(content),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delaySeconds,
        channelId: getChannelId(content.sound),
      },
    });
    await Notifications.dismissNotificationAsync(DISCONNECTED_NOTIFICATION_ID);
  },

  async cancelDisconnected() {
    await Notifications.cancelScheduledNotificationAsync(DISCONNECTED_NOTIFICATION_ID);
    await Notifications.dismissNotificationAsync(DISCONNECTED_NOTIFICATION_ID);
  },
} satisfies Partial<Notifier>;
