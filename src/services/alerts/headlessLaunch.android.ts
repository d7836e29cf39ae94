import notifyKit, { EventType } from 'react-native-notify-kit';
import { handleNotificationEvent } from '../notifications/notifier.android';
import { startMemberServices } from '../session/memberServices';

/**
 * A notification outlives a killed process. Its buttons then launch the app without a screen, so
 * the entry point has to register this handler.
 */
export function registerHeadlessLaunch(): void {
  notifyKit.onBackgroundEvent(async (event) => {
    if (event.type !== EventType.ACTION_PRESS) return;
    await startMemberServices();
    await handleNotificationEvent(event);
  });
}
