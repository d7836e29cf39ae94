import { delay } from 'es-toolkit';
import notifyKit, { EventType, type Event } from 'react-native-notify-kit';
import { registerRestartTask } from '../background/backgroundSession.android';
import { DISCONNECTED_NOTIFICATION_ID } from '../notifications/channels';
import { handleNotificationEvent } from '../notifications/notifier.android';
import { startMemberServices } from '../session/memberServices';
import { restoreBackgroundSession } from './systemIntegration';

/** Keeps the launching task, and with it a restarted service, alive until the new task runs. */
const TASK_OVERLAP_MS = 10_000;

async function resumeAlerts(): Promise<void> {
  await startMemberServices();
  await restoreBackgroundSession();
  await delay(TASK_OVERLAP_MS);
}

async function handleBackgroundEvent(event: Event): Promise<void> {
  const { type, detail } = event;
  // An exact alarm and a completed boot each let the app start a service from the background.
  if (type === EventType.DELIVERED && detail.notification?.id === DISCONNECTED_NOTIFICATION_ID) {
    await resumeAlerts();
  } else if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
    await startMemberServices();
    await handleNotificationEvent(event);
  }
}

/**
 * Android launches the app without a screen to restart its service, to show the disconnection
 * warning, and for a notification's button. The entry point has to register their handlers.
 */
export function registerHeadlessLaunch(): void {
  registerRestartTask(resumeAlerts);
  notifyKit.onBackgroundEvent(handleBackgroundEvent);
}
