import { DEVICE_OFFLINE_SECONDS } from '../../../domain/limits';
import { i18n } from '../../i18n/language';
import { connectionStore } from '../connection/connectionStore';
import type { Unsubscribe } from '../firebase/types';
import { HOME_LINK } from '../notifications/notificationLink';
import { notifier } from '../notifications/notifier';
import { sessionStore, type Session } from '../session/sessionStore';
import { alertStore } from './alertStore';
import { enqueueNotificationTask } from './notificationQueue';

function isOnShift(session: Session): boolean {
  return session.status === 'staff' && session.staff.onShift;
}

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
  const isSupervised = isOnShift(sessionStore.getState().session);
  void enqueueNotificationTask(isSupervised ? scheduleWarning : notifier.cancelDisconnected);
}

/**
 * A watchdog: during a shift, each confirmed heartbeat postpones a notification that the system
 * holds. It fires when heartbeats stop, whether the network failed or the app was killed.
 */
export function startSupervision(): Unsubscribe {
  resetWarning();
  const stopWatchingShift = sessionStore.subscribe(({ session }, previous) => {
    if (isOnShift(session) !== isOnShift(previous.session)) resetWarning();
  });
  const stopWatchingHeartbeat = connectionStore.subscribe(({ lastConfirmedAt }, previous) => {
    const isListening = alertStore.getState().listenerStatus === 'listening';
    if (isListening && lastConfirmedAt !== previous.lastConfirmedAt) resetWarning();
  });

  return () => {
    stopWatchingShift();
    stopWatchingHeartbeat();
    void enqueueNotificationTask(notifier.cancelDisconnected);
    const { session } = sessionStore.getState();
    if (session.status === 'signedOut' && session.wasRevoked) {
      void enqueueNotificationTask(showRevocationNotification);
    }
  };
}
