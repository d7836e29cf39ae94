// Connects the native libraries to an AndroidPhone, as their sources do on a device.
import { unescape } from 'es-toolkit';
import type { NotificationChannelInput, NotificationRequestInput } from 'expo-notifications';
import * as ExpoNotifications from 'expo-notifications';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import * as NotifyKit from 'react-native-notify-kit';
import type { AndroidPhone } from './AndroidPhone';
import type { Post } from './NotificationSystem';

const VOLUME_STEP_COUNT = 7;

/** The notifications that notify-kit has shown, by id, for their buttons and data. */
export const notifyKitNotifications = new Map<string, NotifyKit.Notification>();

function parseHtml(html = ''): string {
  return unescape(
    html
      .replace(/\s+/g, ' ')
      .replaceAll('<br>', '\n')
      .replace(/<[^>]*>/g, ''),
  );
}

function toPost({ id = '', title, body, android = {} }: NotifyKit.Notification): Post {
  return {
    id,
    channelId: android.channelId ?? '',
    title: parseHtml(title),
    body: parseHtml(body),
    isAlarmCategory: android.category === NotifyKit.AndroidCategory.ALARM,
    isLooping: android.loopSound,
    isOnlyAlertOnce: android.onlyAlertOnce,
    isSilent:
      !!android.groupId &&
      android.groupAlertBehavior === NotifyKit.AndroidGroupAlertBehavior.SUMMARY,
    lightsUpScreen: android.lightUpScreen,
    fullScreenActivity: android.fullScreenAction?.launchActivity,
  };
}

function createNotifyKit(phone: AndroidPhone) {
  const { notifications, alarms } = phone;

  async function displayNotification(notification: NotifyKit.Notification) {
    notifyKitNotifications.set(notification.id ?? '', notification);
    notifications.post(toPost(notification));
  }

  return {
    ...NotifyKit.default,
    displayNotification,
    async createTriggerNotification(
      notification: NotifyKit.Notification,
      trigger: NotifyKit.TimestampTrigger,
    ) {
      function fire() {
        void displayNotification(notification);
        void phone.sendNotificationEvent({
          type: NotifyKit.EventType.DELIVERED,
          detail: { notification },
        });
      }
      alarms.set(notification.id ?? '', {
        time: trigger.timestamp,
        fire,
        isKeptWhenOverdueAtBoot: true,
      });
    },
    async cancelNotification(id: string) {
      alarms.delete(id);
      notifications.cancel(id);
    },
    cancelDisplayedNotification: async (id: string) => notifications.cancel(id),
    async cancelDisplayedNotifications() {
      // A foreground service's notification stays.
      const ids = [...notifications.posts.keys()].filter((id) => notifyKitNotifications.has(id));
      ids.forEach((id) => notifications.cancel(id));
    },
    getDisplayedNotifications: async () => [...notifications.posts.values()],
    getNotificationSettings: async () => ({
      authorizationStatus: NotifyKit.AuthorizationStatus.AUTHORIZED,
      android: { fullScreenIntent: Number(notifications.isFullScreenAllowed) },
    }),
    isChannelBlocked: async (id: string) => notifications.channels.get(id)?.isEnabled === false,
    isBatteryOptimizationEnabled: async () => false,
    getInitialNotification: async () => null,
    onBackgroundEvent(handler: (event: object) => Promise<void>) {
      if (phone.process) phone.process.backgroundHandler = handler;
    },
    onForegroundEvent(handler: (event: object) => void) {
      phone.process?.foregroundHandlers.add(handler);
      return () => phone.process?.foregroundHandlers.delete(handler);
    },
  };
}

function createExpoNotifications({ notifications, alarms }: AndroidPhone) {
  const { AndroidAudioUsage, AndroidImportance } = ExpoNotifications;
  return {
    ...ExpoNotifications,
    // Android keeps a channel's settings from its creation on.
    async setNotificationChannelAsync(
      id: string,
      { sound, audioAttributes }: NotificationChannelInput,
    ) {
      if (notifications.channels.has(id)) return;
      notifications.channels.set(id, {
        sound: sound?.replace('.wav', '') ?? null,
        isAlarmUsage: audioAttributes?.usage === AndroidAudioUsage.ALARM,
        isEnabled: true,
        bypassDnd: false,
      });
    },
    async getNotificationChannelAsync(id: string) {
      const channel = notifications.channels.get(id);
      const importance = channel?.isEnabled ? AndroidImportance.HIGH : AndroidImportance.NONE;
      return channel ? { ...channel, importance } : null;
    },
    // This library sets no category, and drops a notification that is due while the app is visible.
    async scheduleNotificationAsync({ identifier: id = '', trigger }: NotificationRequestInput) {
      const { seconds, channelId } = trigger as { seconds: number; channelId: string };
      function fire() {
        if (AppState.currentState !== 'active') notifications.post({ id, channelId });
      }
      alarms.set(id, { time: Date.now() + seconds * 1_000, fire, isKeptWhenOverdueAtBoot: false });
    },
  };
}

/** The library's JavaScript is the real one. Its native module forgets the service with the process. */
function createBackgroundActionsModule(phone: AndroidPhone) {
  let hasStartedService = false;
  return {
    async start({ taskName }: { taskName: string }) {
      if (hasStartedService) phone.stopService();
      hasStartedService = true;
      phone.startService(taskName);
    },
    async stop() {
      if (hasStartedService) phone.stopService();
      hasStartedService = false;
    },
    updateNotification: async () => {},
    addListener() {},
    removeListeners() {},
  };
}

function createVolumeManager({ volumeSteps }: AndroidPhone) {
  const readVolume = (step: number) => Math.fround(step / VOLUME_STEP_COUNT);
  return {
    getVolume: async () => ({
      alarm: readVolume(volumeSteps.alarm),
      music: readVolume(volumeSteps.music),
    }),
    async setVolume(volume: number, { type }: { type: 'alarm' | 'music' }) {
      volumeSteps[type] = Math.trunc(volume * VOLUME_STEP_COUNT);
    },
  };
}

/** Discards every loaded module, as a new process does, and binds the libraries to `phone`. */
export function loadNativeLibraries(phone: AndroidPhone): void {
  const { currentState } = AppState;
  jest.resetModules();
  AppState.currentState = currentState;
  jest.doMock('react-native-notify-kit', () => ({
    ...NotifyKit,
    __esModule: true,
    default: createNotifyKit(phone),
  }));
  jest.doMock('expo-notifications', () => createExpoNotifications(phone));
  jest.doMock('react-native-volume-manager', () => ({ VolumeManager: createVolumeManager(phone) }));
  jest.dontMock('react-native-background-actions');
  NativeModules.RNBackgroundActions = createBackgroundActionsModule(phone);

  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => {
    phone.process?.headlessTasks.set(name, provider as () => () => Promise<void>);
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    const listeners = phone.process?.appStateListeners.add(listener);
    return { remove: () => listeners?.delete(listener) };
  });
}
