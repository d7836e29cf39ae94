import escapeHtml from 'escape-html';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import notifyKit, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import {
  clearLockScreenAlert,
  isAppInBackground,
  showLockScreenAlert,
  showLockScreenNotice,
} from '../lockScreen/lockScreenStore';
import { cancelNextPost, postLoop, postOnce, stopLoop } from './androidSoundScheduler';
import {
  ANDROID_NOTIFICATION_ICON,
  DISCONNECTED_NOTIFICATION_ID,
  getChannelId,
  getSoundFileName,
  parseNotificationAction,
  RINGING_NOTIFICATION_ID,
} from './channels';
import { requestPermission, toPermission } from './expoNotifications';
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

/** src/plugins/withLockScreenActivity.ts adds this activity. */
const LOCK_SCREEN_ACTION = {
  id: 'open',
  launchActivity: `${Constants.expoConfig?.android?.package}.LockScreenActivity`,
};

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

/** notify-kit parses every text as HTML. */
function toHtml(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function buildNotification(
  id: string,
  content: NotificationContent,
  options?: NotificationAndroid,
): Notification {
  const isAlarm = content.sound !== 'notice';
  return {
    id,
    title: toHtml(content.title),
    body: toHtml(content.body),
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
      ...options,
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
  async configure(channelNames) {
    await Promise.all(CHANNEL_SOUNDS.map((sound) => createChannel(sound, channelNames[sound])));
  },

  async readSettings() {
    const [status, { android }, emergencyChannel, isBatteryOptimized, blockedFlags] =
      await Promise.all([
        Notifications.getPermissionsAsync(),
        notifyKit.getNotificationSettings(),
        Notifications.getNotificationChannelAsync(getChannelId('emergency')),
        notifyKit.isBatteryOptimizationEnabled(),
        Promise.all(CALL_SOUNDS.map(isChannelBlocked)),
      ]);
    return {
      permission: toPermission(status),
      blockedSound: CALL_SOUNDS.find((_, index) => blockedFlags[index]) ?? null,
      isBatteryOptimized,
      isFullScreenAllowed: android.fullScreenIntent !== AndroidNotificationSetting.DISABLED,
      isDoNotDisturbBypassed: emergencyChannel?.bypassDnd,
    };
  },

  requestPermission,
  openSettings: (sound) =>
    notifyKit.openNotificationSettings(sound ? getChannelId(sound) : undefined),
  openBatterySettings: () => notifyKit.openBatteryOptimizationSettings(),

  showRinging(content, labels) {
    showLockScreenAlert(content, labels);
    return postLoop(
      buildNotification(RINGING_NOTIFICATION_ID, content, {
        ongoing: true,
        autoCancel: false,
        timestamp: Date.now(),
        ...(isAppInBackground() && { fullScreenAction: LOCK_SCREEN_ACTION }),
        // Without `launchActivity`, the buttons work on the lock screen.
        actions: [
          { title: toHtml(labels.accept), pressAction: { id: 'accept' } },
          { title: toHtml(labels.decline), pressAction: { id: 'decline' } },
        ],
      }),
    );
  },

  clearRinging() {
    stopLoop();
    clearLockScreenAlert();
    return notifyKit.cancelNotification(RINGING_NOTIFICATION_ID);
  },

  showOneShot(id, content) {
    showLockScreenNotice(content);
    return postOnce(buildNotification(id, content));
  },

  // Unlike those of expo-notifications, this trigger has the alarm category, shows while the app is
  // open, and fires after a reboot when it is overdue.
  async scheduleDisconnected(content, delaySeconds) {
    await notifyKit.createTriggerNotification(
      buildNotification(DISCONNECTED_NOTIFICATION_ID, content, { loopSound: true }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delaySeconds * 1_000,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
    await notifyKit.cancelDisplayedNotification(DISCONNECTED_NOTIFICATION_ID);
  },

  cancelDisconnected: () => notifyKit.cancelNotification(DISCONNECTED_NOTIFICATION_ID),

  clearAll() {
    cancelNextPost();
    clearLockScreenAlert();
    return notifyKit.cancelDisplayedNotifications();
  },

  // Events in the background arrive through alerts/headlessLaunch.android.ts.
  onResponse(handler) {
    responseHandler = handler;
    const unsubscribe = notifyKit.onForegroundEvent((event) => void handleNotificationEvent(event));
    void reportLaunchResponse();
    return () => {
      responseHandler = null;
      unsubscribe();
    };
  },
};
