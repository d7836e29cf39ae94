import { retry } from 'es-toolkit';
import { hasErrorCode } from '../../../domain/errors';
import { alertSchema, type Alert } from '../../../domain/model/alert';
import type { AppPushSender } from '../../../domain/pushSender';
import { deviceStore, registerCurrentDevice } from '../device/deviceRegistration';
import { subscribeToQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { QuerySpec, Unsubscribe } from '../firebase/types';
import { MAX_LOADED_ALERTS } from './alertStore';

const MAX_ACKNOWLEDGEMENT_DELAY_MS = 30_000;

interface FirestorePushSenderOptions {
  hospitalId: string;
  isPermissionGranted: () => boolean;
  onListenerStatus: (status: 'listening' | 'failed') => void;
}

function buildAlertQuery(hospitalId: string, token: string): QuerySpec<Alert> {
  return {
    path: getHospitalPath(hospitalId, 'devices', token, 'alerts'),
    schema: alertSchema,
    orderBy: [['createdAt', 'desc']],
    limit: MAX_LOADED_ALERTS,
  };
}

/** Retries until the server has the acknowledgement, refuses it, or `signal` aborts. */
async function acknowledgeAlert(token: string, alertId: string, signal: AbortSignal) {
  try {
    await retry(() => sendRequest('handleCallRequest', 'acknowledgeAlert', { token, alertId }), {
      delay: (attemptIndex) => Math.min(1_000 * 2 ** attemptIndex, MAX_ACKNOWLEDGEMENT_DELAY_MS),
      shouldRetry: (error) => !hasErrorCode(error, 'not_found', 'forbidden', 'invalid_request'),
      signal,
    });
  } catch (error) {
    if (!signal.aborted) console.warn(`Acknowledgement of alert ${alertId} was refused`, error);
  }
}

/** The app's half of the production PushSender. The server identifies the staff member by sign-in. */
export function createFirestorePushSender({
  hospitalId,
  isPermissionGranted,
  onListenerStatus,
}: FirestorePushSenderOptions): AppPushSender {
  function listenToDevice(token: string, handler: (alert: Alert) => void): Unsubscribe {
    const acknowledgements = new AbortController();
    let knownAlertIds = new Set<string>();

    const unsubscribe = subscribeToQuery(buildAlertQuery(hospitalId, token), {
      onData: (alerts) => {
        const newAlerts = alerts.filter(({ id }) => !knownAlertIds.has(id)).reverse();
        knownAlertIds = new Set(alerts.map(({ id }) => id));
        onListenerStatus('listening');
        for (const alert of newAlerts) {
          handler(alert);
          if (!alert.acknowledgedAt)
            void acknowledgeAlert(token, alert.id, acknowledgements.signal);
        }
      },
      onError: () => onListenerStatus('failed'),
    });
    return () => {
      unsubscribe();
      acknowledgements.abort();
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
