import { AppRegistry, AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import notifyKit, { AuthorizationStatus } from 'react-native-notify-kit';

import { ANDROID_NOTIFICATION_ICON } from '../notifications/channels';
import type { BackgroundSession } from './backgroundSession.types';

/** The library appends the number of starts in this process to the name. */
const TASK_NAME = 'WardlightAlerts';
const MAX_RESUMABLE_START_COUNT = 100;

/** The library's notification and channel. */
const SERVICE_NOTIFICATION_ID = '92901';
const SERVICE_CHANNEL_ID = 'RN_BACKGROUND_ACTIONS_CHANNEL';

/** Android 12 and later delay a foreground service's notification by up to 10 s. */
const NOTIFICATION_DELAY_MS = 15_000;

/** When the service started its task. The library's own flag is also set after a refused start. */
let taskStartTime: number | null = null;

/**
 * After the process dies, Android restarts the service with the dead process's task name, which
 * the library registers only in `start`. Call this at startup. `task` must start a new session.
 */
export function registerRestartTask(task: () => Promise<void>): void {
  for (let startCount = 1; startCount <= MAX_RESUMABLE_START_COUNT; startCount++) {
    AppRegistry.registerHeadlessTask(`${TASK_NAME}${startCount}`, () => task);
  }
}

/** Android removes the notification with the service. A blocked one reveals nothing. */
async function isServiceNotificationMissing(): Promise<boolean> {
  const [notifications, { authorizationStatus }, isChannelBlocked] = await Promise.all([
    notifyKit.getDisplayedNotifications(),
    notifyKit.getNotificationSettings(),
    notifyKit.isChannelBlocked(SERVICE_CHANNEL_ID),
  ]);
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED || isChannelBlocked) return false;
  return !notifications.some(({ id }) => id === SERVICE_NOTIFICATION_ID);
}

async function isRunning(): Promise<boolean> {
  if (taskStartTime === null) return false;
  // The user can also swipe the notification away. Restarting the service is then harmless in the
  // foreground, but in the background Android may refuse to start it again.
  if (AppState.currentState !== 'active') return true;
  if (Date.now() - taskStartTime < NOTIFICATION_DELAY_MS) return true;
  return !(await isServiceNotificationMissing());
}

/** A foreground service with a wake lock. notify-kit's service has none, and is not restarted. */
export const backgroundSession: BackgroundSession = {
  async start({ title, body }) {
    const text = { taskTitle: title, taskDesc: body };
    if (await isRunning()) {
      if (AppState.currentState === 'active') await BackgroundService.updateNotification(text);
      return;
    }

    await backgroundSession.stop();
    await new Promise<void>((resolve, reject) => {
      /** Timers run in the background while a headless task is pending. `stop` ends the task. */
      function keepTaskPending(): Promise<void> {
        taskStartTime = Date.now();
        resolve();
        return new Promise(() => {});
      }

      BackgroundService.start(keepTaskPending, {
        ...text,
        taskName: TASK_NAME,
        taskIcon: { name: ANDROID_NOTIFICATION_ICON, type: 'drawable' },
        foregroundServiceType: ['specialUse'],
      }).catch(reject);
    });
  },

  stop() {
    taskStartTime = null;
    return BackgroundService.stop();
  },

  isRunning,
};
