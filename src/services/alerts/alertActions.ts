import pTimeout from 'p-timeout';
import { isTestAlert, type RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import { describeError } from '../../i18n/labels';
import { i18n } from '../../i18n/language';
import { writeHolderStatus } from '../calls/callActions';
import { answerHelpRequest } from '../calls/helpActions';
import { dismissRefusedCall } from '../calls/refusedCalls';
import { deviceStore } from '../device/deviceRegistration';
import { sendRequest } from '../firebase/requests';
import type { NotificationLink } from '../notifications/notificationLink';
import { notifier } from '../notifications/notifier';
import type { NotificationResponse } from '../notifications/notifier.types';
import { alertStore, dismissAlerts, setMinimizedAlerts, setPendingLink } from './alertStore';
import { getLinkedAlertKind } from './alertText';
import { declineAlert } from './declines';
import { enqueueNotificationTask } from './notificationQueue';
import { ringingStore } from './ringing';

const TEST_ALERT_TIMEOUT_MS = 15_000;
const SETTLED_ERROR_CODES = [
  'already_accepted',
  'already_answered',
  'call_closed',
  'call_changed',
  'help_closed',
  'not_found',
] as const;

async function sendAcceptance({
  kind,
  requestId,
  refusedCall,
}: Pick<RingingAlert, 'kind' | 'requestId' | 'refusedCall'>): Promise<void> {
  if (kind === 'call_refused') return refusedCall ? dismissRefusedCall(refusedCall) : undefined;
  if (kind === 'help') return answerHelpRequest(requestId);
  if (kind === 'arrival_reminder') return writeHolderStatus(requestId, 'with_patient');
  await sendRequest('handleCallRequest', 'acceptCall', { callId: requestId });
}

/** Moves all that rings to the banner, so that it does not cover the screen that opens next. */
export function minimizeAlerts(): void {
  setMinimizedAlerts(ringingStore.getState().alerts);
}

/** Rejects if the server refuses or is unreachable. The alert then rings on unless it is settled. */
export async function acceptAlert(alert: RingingAlert): Promise<void> {
  try {
    await sendAcceptance(alert);
    dismissAlerts([alert]);
    if (!isTestAlert(alert)) minimizeAlerts();
  } catch (error) {
    if (hasErrorCode(error, ...SETTLED_ERROR_CODES)) dismissAlerts([alert]);
    throw error;
  }
}

function findRingingAlert(link: NotificationLink): RingingAlert | undefined {
  return ringingStore.getState().alerts.find(({ requestId }) => requestId === link.id);
}

async function acceptFromNotification(link: NotificationLink): Promise<void> {
  const alert = findRingingAlert(link);
  const kind = getLinkedAlertKind(link);
  // A refused emergency rings again once the app has loaded it.
  if (!alert && kind === 'call_refused') return;
  try {
    // Nothing rings yet when the button has launched the app.
    await (alert
      ? acceptAlert(alert)
      : sendAcceptance({ kind, requestId: link.id, refusedCall: null }));
  } catch (error) {
    const content = { title: describeError(i18n.t, error), body: alert?.roomLabel ?? '', link };
    await enqueueNotificationTask(() =>
      notifier.showOneShot('accept_failed', { ...content, sound: 'notice' }),
    );
  }
}

function declineFromNotification(link: NotificationLink): void {
  const alert = findRingingAlert(link);
  if (alert) return declineAlert(alert);
  // Nothing rings yet when the button has launched the app.
  if (link.alertedAt === undefined) return;
  const kind = getLinkedAlertKind(link);
  declineAlert({ kind, requestId: link.id, alertedAt: new Date(link.alertedAt) });
}

export async function handleNotificationResponse({
  action,
  link,
}: NotificationResponse): Promise<void> {
  if (action === 'accept') return acceptFromNotification(link);
  if (action === 'open') return setPendingLink(link);
  declineFromNotification(link);
}

/** Resolves to whether the alert came back to this device. Rejects if it could not be sent. */
export async function sendTestAlert(): Promise<boolean> {
  const { token } = deviceStore.getState();
  if (token === null) throw new RequestError('unreachable', 'The device token is null');

  let stopWatching: (() => void) | undefined;
  const arrival = new Promise<boolean>((resolve) => {
    stopWatching = alertStore.subscribe(({ lastOneShotAlert }, previous) => {
      if (lastOneShotAlert !== previous.lastOneShotAlert && lastOneShotAlert?.kind === 'test')
        resolve(true);
    });
  });
  try {
    await sendRequest('handleCallRequest', 'sendTestAlert', { token });
    return await pTimeout(arrival, { milliseconds: TEST_ALERT_TIMEOUT_MS, fallback: () => false });
  } finally {
    stopWatching?.();
  }
}
