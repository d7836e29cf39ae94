import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import {
  DISCONNECTED_NOTIFICATION_ID,
  getSoundFileName,
  parseNotificationAction,
  RINGING_NOTIFICATION_ID,
} from './channels';
import { requestPermission, toPermission } from './expoNotifications';
import { parseNotificationLink } from './notificationLink';
import type { NotificationContent, Notifier } from './notifier.types';

const RINGING_CATEGORY_ID = 'ringing';

function toContentInput(content: NotificationContent): Notifications.NotificationContentInput {
  return {
    title: content.title,
    body: content.body,
    data: content.link,
    sound: getSoundFileName(content.sound),
    interruptionLevel: content.sound === 'notice' ? 'active' : 'timeSensitive',
  };
}

/** iOS: time-sensitive local notifications. The looping sound comes from the ringer. */
export const notifier: Notifier = {
  async configure() {
    // The handler runs only in the foreground, where the incoming alert replaces the banner. The
    // notification's sound follows the ringer volume, so it is heard even at zero media volume.
    Notifications.setNotificationHandler({
      handleNotification: async ({ request }) => ({
        shouldShowBanner: request.identifier !== RINGING_NOTIFICATION_ID,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  },

  async readSettings() {
    const status = await Notifications.getPermissionsAsync();
    const isSilenced = status.granted && status.ios?.allowsSound === false;
    return {
      permission: toPermission(status),
      blockedSound: isSilenced ? 'emergency' : null,
      isBatteryOptimized: null,
    };
  },

  requestPermission,
  openSettings: () => Linking.openSettings(),
  openBatterySettings: null,

  async showRinging(content, labels) {
    // JavaScript starts only when a scene connects, so after the app was terminated a button that
    // does not open it is not handled. Accept must not fail unnoticed.
    await Notifications.setNotificationCategoryAsync(RINGING_CATEGORY_ID, [
      { identifier: 'accept', buttonTitle: labels.accept, options: { opensAppToForeground: true } },
      {
        identifier: 'decline',
        buttonTitle: labels.decline,
        options: { opensAppToForeground: false },
      },
    ]);
    await Notifications.scheduleNotificationAsync({
      identifier: RINGING_NOTIFICATION_ID,
      content: { ...toContentInput(content), categoryIdentifier: RINGING_CATEGORY_ID },
      trigger: null,
    });
  },

  clearRinging: () => Notifications.dismissNotificationAsync(RINGING_NOTIFICATION_ID),

  async showOneShot(id, content) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: toContentInput(content),
      trigger: null,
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
      },
    });
    await Notifications.dismissNotificationAsync(DISCONNECTED_NOTIFICATION_ID);
  },

  async cancelDisconnected() {
    await Notifications.cancelScheduledNotificationAsync(DISCONNECTED_NOTIFICATION_ID);
    await Notifications.dismissNotificationAsync(DISCONNECTED_NOTIFICATION_ID);
  },

  clearAll: () => Notifications.dismissAllNotificationsAsync(),

  onResponse(handler) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next sign-in would handle the same response again.
      Notifications.clearLastNotificationResponse();
      void handler({
        action: parseNotificationAction(response.actionIdentifier),
        link: parseNotificationLink(response.notification.request.content.data),
      });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
