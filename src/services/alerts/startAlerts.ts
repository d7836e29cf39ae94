import { AppState } from 'react-native';
import type { AppPushSender } from '../../../domain/pushSender';
import { i18n } from '../../i18n/language';
import { backgroundSession } from '../background/backgroundSession';
import type { Unsubscribe } from '../firebase/types';
import { notifier } from '../notifications/notifier';
import { getStaffSession } from '../session/sessionStore';
import { handleNotificationResponse } from './alertActions';
import { resetAlerts, setListenerStatus } from './alertStore';
import { startDeclines } from './declines';
import { createFirestorePushSender } from './firestorePushSender';
import { enqueueNotificationTask } from './notificationQueue';
import { isPermissionGranted } from './notificationSettings';
import { receiveAlert } from './receiveAlert';
import { startRegistration } from './registration';
import { startSupervision } from './supervision';

function configureSystem(): void {
  void enqueueNotificationTask(() =>
    notifier.configure(i18n.t('alert.sound', { returnObjects: true })),
  );
  void enqueueNotificationTask(() =>
    backgroundSession.start({ title: i18n.t('common.appName'), body: i18n.t('alert.listening') }),
  );
}

/** Sets up channels and the background session, and keeps their text in the current language. */
function startSystemIntegration(): Unsubscribe {
  configureSystem();
  i18n.on('languageChanged', configureSystem);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') configureSystem();
  });
  return () => {
    i18n.off('languageChanged', configureSystem);
    appStateSubscription.remove();
    void enqueueNotificationTask(backgroundSession.stop);
    void enqueueNotificationTask(notifier.clearAll);
  };
}

function createSender(): AppPushSender {
  return createFirestorePushSender({
    hospitalId: getStaffSession().hospital.id,
    isPermissionGranted,
    onListenerStatus: setListenerStatus,
  });
}

/** Delivers the signed-in staff member's alerts on this device until the result is called. */
export function startAlerts(sender: AppPushSender = createSender()): Unsubscribe {
  const stopFunctions = [
    startSystemIntegration(),
    startRegistration(sender),
    startSupervision(),
    startDeclines(getStaffSession().staff.id),
    sender.onReceive(receiveAlert),
    notifier.onResponse(handleNotificationResponse),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    resetAlerts();
  };
}
