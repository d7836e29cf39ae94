import * as Notifications from 'expo-notifications';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import {
  ANDROID_NOTIFICATION_ICON,
  getChannelId,
  getSoundFileName,
  parseNotificationAction,
  RINGING_NOTIFICATION_ID,
} from './channels';
import { sharedMethods, toPermission } from './expoNotifications';
import { parseNotificationLink } from './notificationLink';
import type {
  NotificationContent,
  NotificationResponse,
  NotificationSound,
  Notifier,
} from './notifier.types';

// A muted phone sounds only when the channel has the ALARM audio usage and the notification has the
// ALARM category. Only expo-notifications sets the first, and only notify-kit sets the second.

/** Most urgent first. */
const CALL_SOUNDS: NotificationSound[] = ['emergency', 'regular_loud', 'regular'];
const CHANNEL_SOUNDS: NotificationSound[] = [...CALL_SOUNDS, 'connection_lost', 'notice'];
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

let ringingSound: NotificationSound | null = null;
let responseHandler: ((response: NotificationResponse) => Promise<void>) | null = null;

async function createChannel(sound: NotificationSound, name: string): Promise<void> {
  const { ALARM, NOTIFICATION } = Notifications.AndroidAudioUsage;
  await Notifications.setNotificationChannelAsync(getChannelId(sound), {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: getSoundFileName(sound),
    audioAttributes: {
      usage: sound === 'notice' ? NOTIFICATION : ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

/** Below the default importance, which the settings call "Silent", a channel makes no sound. */
async function isChannelBlocked(sound: NotificationSound): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(getChannelId(sound));
  if (!channel) return false;
  return channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null;
}

function buildNotification(id: string, content: NotificationContent): Notification {
  const isAlarm = content.sound !== 'notice';
  return {
    id,
    title: content.title,
    body: content.body,
    data: content.link,
    android: {
      channelId: getChannelId(content.sound),
      category: isAlarm ? AndroidCategory.ALARM : AndroidCategory.MESSAGE,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      lightUpScreen: isAlarm,
      smallIcon: ANDROID_NOTIFICATION_ICON,
      showTimestamp: true,
      pressAction: { id: 'open', launchActivity: 'default' },
    },
  };
}

export async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
  await responseHandler?.({
    action: parseNotificationAction(detail.pressAction?.id),
    link: parseNotificationLink(detail.notification?.data),
  });
}

async function reportLaunchResponse(): Promise<void> {
  const launchDetail = await notifyKit.getInitialNotification();
  if (launchDetail) await handleNotificationEvent({ type: EventType.PRESS, detail: launchDetail });
}

export const notifier: Notifier = {
  ...sharedMethods,

  async configure(channelNames) {
    await Promise.all(CHANNEL_SOUNDS.map((sound) => createChannel(sound, channelNames[sound])));
  },

  async readSettings() {
    const [status, isBatteryOptimized, blockedFlags] = await Promise.all([
      Notifications.getPermissionsAsync(),
      notifyKit.isBatteryOptimizationEnabled(),
      Promise.all(CALL_SOUNDS.map(isChannelBlocked)),
    ]);
    return {
      permission: toPermission(status),
      blockedSound: CALL_SOUNDS.find((_, index) => blockedFlags[index]) ?? null,
      isBatteryOptimized,
    };
  },

  openSettings: (sound) =>
    notifyKit.openNotificationSettings(sound ? getChannelId(sound) : undefined),
  openBatterySettings: () => notifyKit.openBatteryOptimizationSettings(),

  async showRinging(content, labels) {
    // An update may keep looping the previous channel's sound.
    if (ringingSound && ringingSound !== content.sound) await notifier.clearRinging();
    ringingSound = content.sound;

    const notification = buildNotification(RINGING_NOTIFICATION_ID, content);
    await notifyKit.displayNotification({
      ...notification,
      android: {
        ...notification.android,
        loopSound: true,
        ongoing: true,
        autoCancel: false,
        // Without `launchActivity`, the buttons work on the lock screen.
        actions: [
          { title: labels.accept, pressAction: { id: 'accept' } },
          { title: labels.decline, pressAction: { id: 'decline' } },
        ],
      },
    });
  },

  clearRinging() {
    ringingSound = null;
    return notifyKit.cancelNotification(RINGING_NOTIFICATION_ID);
  },

  async showOneShot(id, content) {
    await notifyKit.displayNotification(buildNotification(id, content));
  },

  clearAll() {
    ringingSound = null;
    return notifyKit.cancelDisplayedNotifications();
  },

  onResponse(handler) {
    responseHandler = handler;
    notifyKit.onBackgroundEvent(handleNotificationEvent);
    const unsubscribe = notifyKit.onForegroundEvent((event) => void handleNotificationEvent(event));
    void reportLaunchResponse();
    return () => {
      responseHandler = null;
      unsubscribe();
    };
  },
};
