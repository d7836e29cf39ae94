import type { AppPushSender } from '../../../domain/pushSender';
import type { Unsubscribe } from '../firebase/types';
import { notifier } from '../notifications/notifier';
import { getStaffSession } from '../session/sessionStore';
import { handleNotificationResponse } from './alertActions';
import { resetAlerts, setListenerStatus } from './alertStore';
import { startDeclines } from './declines';
import { createFirestorePushSender } from './firestorePushSender';
import { isPermissionGranted } from './notificationSettings';
import { receiveAlert } from './receiveAlert';
import { startRegistration } from './registration';
import { startSupervision } from './supervision';
import { startSystemIntegration } from './systemIntegration';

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

/** A shared post rings through its board, which also has to keep running while it is locked. */
export function startSharedPostAlerts(): Unsubscribe {
  const stopFunctions = [startSystemIntegration(), startSupervision()];
  return () => stopFunctions.forEach((stop) => stop());
}
