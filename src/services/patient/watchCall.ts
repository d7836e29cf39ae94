import { hasErrorCode } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import { buildCallRef } from '../calls/openCallQueries';
import { monitorConnection } from '../connection/monitorConnection';
import { subscribeToDocument } from '../firebase/database';
import type { Unsubscribe } from '../firebase/types';
import type { CallReference } from './roomState';

interface CallObserver {
  /** Receives null when the call was purged or belongs to a sign-in that this device has lost. */
  onCall: (call: Call | null) => void;
  onConnectionLost: (isLost: boolean) => void;
}

/** Follows one call, and reports when its updates can no longer arrive. */
export function watchCall(
  { hospitalId, callId }: CallReference,
  { onCall, onConnectionLost }: CallObserver,
): Unsubscribe {
  let hasListenerFailed = false;
  let hasProbeFailed = false;
  const reportConnection = () => onConnectionLost(hasListenerFailed || hasProbeFailed);

  const stopListener = subscribeToDocument(
    buildCallRef(hospitalId, callId),
    {
      onData: (call) => {
        hasListenerFailed = false;
        reportConnection();
        onCall(call);
      },
      onError: (error) => {
        if (hasErrorCode(error, 'forbidden')) return onCall(null);
        hasListenerFailed = true;
        reportConnection();
      },
    },
    { identity: 'patient' },
  );
  const monitor = monitorConnection('patient', (status) => {
    hasProbeFailed = status === 'lost';
    reportConnection();
  });

  return () => {
    stopListener();
    monitor.stop();
  };
}
