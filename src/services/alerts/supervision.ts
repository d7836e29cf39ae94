import { AppState } from 'react-native';
import { DEVICE_OFFLINE_SECONDS } from '../../../domain/limits';
import { i18n } from '../../i18n/language';
import { connectionStore } from '../connection/connectionStore';
import { playSoundOnce } from '../audio/ringer';
import { backgroundSession } from '../background/backgroundSession';
import type { Unsubscribe } from '../firebase/types';
import { HOME_LINK } from '../notifications/notificationLink';
import { notifier } from '../notifications/notifier';
import { isOnDuty, sessionStore } from '../session/sessionStore';
import { alertStore } from './alertStore';
import { enqueueNotificationTask } from './notificationQueue';

function scheduleWarning(): Promise<void> {
  return notifier.scheduleDisconnected(
    {
      title: i18n.t('alert.disconnected'),
      body: i18n.t('alert.disconnectedHint'),
      sound: 'connection_lost',
      link: HOME_LINK,
    },
    DEVICE_OFFLINE_SECONDS,
  );
}

/** The sign-in screen says the same, but nobody sees it on a phone in a pocket. */
function showRevocationNotification(): Promise<void> {
  return notifier.showOneShot('revoked', {
    title: i18n.t('signIn.revoked.title'),
    body: i18n.t('signIn.revoked.message'),
    sound: 'connection_lost',
    link: HOME_LINK,
  });
}

function resetWarning(): void {
  const { session } = sessionStore.getState();
  void enqueueNotificationTask(isOnDuty(session) ? scheduleWarning : notifier.cancelDisconnected);
}

async function postponeWarningIfListening(): Promise<void> {
  const isSharedPost = sessionStore.getState().session.status === 'sharedPost';
  if (!isSharedPost && alertStore.getState().listenerStatus !== 'listening') return;
  // Without its background session, an app that Android launched runs for a few seconds only.
  const isInBackground = AppState.currentState === 'background';
  if (isInBackground && (await backgroundSession.isRunning?.()) === false) return;
  resetWarning();
}

/**
 * A watchdog: during a shift and at a shared post, each confirmed heartbeat postpones a notification that the system
 * holds. It fires when heartbeats stop, whether the network failed or the app was killed.
 */
export function startSupervision(): Unsubscribe {
  // A warning that has launched the app sounds until a heartbeat is confirmed.
  if (AppState.currentState !== 'background') resetWarning();
  const stopWatchingShift = sessionStore.subscribe(({ session }, previous) => {
    if (isOnDuty(session) !== isOnDuty(previous.session)) resetWarning();
  });
  const stopWatchingHeartbeat = connectionStore.subscribe(({ lastConfirmedAt }, previous) => {
    if (lastConfirmedAt !== previous.lastConfirmedAt) void postponeWarningIfListening();
  });

  return () => {
    stopWatchingShift();
    stopWatchingHeartbeat();
    void enqueueNotificationTask(notifier.cancelDisconnected);
    const { session } = sessionStore.getState();
    if (session.status === 'signedOut' && session.wasRevoked) {
      playSoundOnce('connection_lost');
      void enqueueNotificationTask(showRevocationNotification);
    }
  };
}
