import { getNextQueryStart } from '../../../domain/alerts/alertHistory';
import {
  alertSchema,
  MAX_ALERTS_PER_ACKNOWLEDGEMENT,
  type Alert,
} from '../../../domain/model/alert';
import type { AppPushSender } from '../../../domain/pushSender';
import { openCallsStore } from '../calls/openCallsStore';
import { deviceStore, registerCurrentDevice } from '../device/deviceRegistration';
import { subscribeToQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { QuerySpec, Unsubscribe } from '../firebase/types';
import { BatchQueue } from './BatchQueue';

const ACKNOWLEDGEMENT_INTERVAL_MS = 5_000;

interface FirestorePushSenderOptions {
  hospitalId: string;
  isPermissionGranted: () => boolean;
  onListenerStatus: (status: 'listening' | 'failed') => void;
}

function buildAlertQuery(hospitalId: string, token: string, start: Date | null): QuerySpec<Alert> {
  return {
    path: getHospitalPath(hospitalId, 'devices', token, 'alerts'),
    schema: alertSchema,
    orderBy: [['createdAt', 'desc']],
    where: start ? [['createdAt', '>=', start]] : [],
    limit: start ? undefined : 1,
  };
}

/** A call alert's acknowledgement only moves the call to `received`, which happens once. */
function needsAcknowledgement({ kind, callId, acknowledgedAt }: Alert): boolean {
  const { calls } = openCallsStore.getState();
  const isCallReceived = calls.some(({ id, status }) => id === callId && status !== 'sent');
  return acknowledgedAt === null && !(kind === 'call' && isCallReceived);
}

/** The app's half of the production PushSender. The server identifies the staff member by sign-in. */
export function createFirestorePushSender({
  hospitalId,
  isPermissionGranted,
  onListenerStatus,
}: FirestorePushSenderOptions): AppPushSender {
  function listenToDevice(token: string, handler: (alert: Alert) => void): Unsubscribe {
    const acknowledgements = new BatchQueue<string>({
      maxBatchSize: MAX_ALERTS_PER_ACKNOWLEDGEMENT,
      intervalMs: ACKNOWLEDGEMENT_INTERVAL_MS,
      sendBatch: (alertIds) =>
        sendRequest('handleCallRequest', 'acknowledgeAlerts', { token, alertIds }),
    });
    let knownAlertIds = new Set<string>();
    let stopQuery: Unsubscribe | undefined;

    function receiveAlerts(alerts: Alert[]): void {
      const newAlerts = alerts.filter(({ id }) => !knownAlertIds.has(id)).reverse();
      knownAlertIds = new Set(alerts.map(({ id }) => id));
      onListenerStatus('listening');
      for (const alert of newAlerts) handler(alert);
      acknowledgements.add(newAlerts.filter(needsAcknowledgement).map(({ id }) => id));
    }

    function listenFrom(start: Date | null): void {
      stopQuery?.();
      stopQuery = subscribeToQuery(buildAlertQuery(hospitalId, token, start), {
        onData: (alerts) => {
          receiveAlerts(alerts);
          const nextStart = getNextQueryStart(start, alerts);
          if (nextStart) listenFrom(nextStart);
        },
        onError: () => onListenerStatus('failed'),
      });
    }

    listenFrom(null);
    return () => {
      stopQuery?.();
      acknowledgements.stop();
    };
  }

  return {
    register: () => registerCurrentDevice(isPermissionGranted()),

    onReceive(handler) {
      let stopListener: Unsubscribe | undefined;
      function followToken(token: string | null): void {
        stopListener?.();
        stopListener = token === null ? undefined : listenToDevice(token, handler);
      }

      followToken(deviceStore.getState().token);
      const stopWatchingToken = deviceStore.subscribe(({ token }, previous) => {
        if (token !== previous.token) followToken(token);
      });
      return () => {
        stopWatchingToken();
        stopListener?.();
      };
    },
  };
}
