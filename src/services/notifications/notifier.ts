import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { parseNotificationAction, RINGING_NOTIFICATION_ID } from './channels';
import { sharedMethods, toContentInput, toPermission } from './expoNotifications';
import { parseNotificationLink } from './notificationLink';
import type { Notifier } from './notifier.types';

const RINGING_CATEGORY_ID = 'ringing';

/** iOS: time-sensitive local notifications. The looping sound comes from the ringer. */
export const notifier: Notifier = {
  ...sharedMethods,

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

  openSettings: () => Linking.openSettings(),
  openBatterySettings: null,

  async showRinging(content, labels) {
    const options = { opensAppToForeground: false };
    await Notifications.setNotificationCategoryAsync(RINGING_CATEGORY_ID, [
      { identifier: 'accept', buttonTitle: labels.accept, options },
      { identifier: 'decline', buttonTitle: labels.decline, options },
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
