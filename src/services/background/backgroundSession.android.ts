import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { ANDROID_NOTIFICATION_ICON } from '../notifications/channels';
import type { BackgroundSession } from './backgroundSession.types';

/** Timers run in the background while a headless task is pending. `stop` ends the task. */
function keepTaskPending(): Promise<void> {
  return new Promise(() => {});
}

/** A foreground service with a wake lock. */
export const backgroundSession: BackgroundSession = {
  async start({ title, body }) {
    const text = { taskTitle: title, taskDesc: body };
    if (BackgroundService.isRunning()) return BackgroundService.updateNotification(text);
    // Android refuses a start from the background. The caller repeats it on the next resume.
    if (AppState.currentState !== 'active') return;

    await BackgroundService.start(keepTaskPending, {
      ...text,
      taskName: 'WardlightAlerts',
      taskIcon: { name: ANDROID_NOTIFICATION_ICON, type: 'drawable' },
      foregroundServiceType: ['specialUse'],
    });
  },

  stop: () => BackgroundService.stop(),
};
