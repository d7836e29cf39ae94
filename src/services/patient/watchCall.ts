import { AppState } from 'react-native';
import { hasErrorCode } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import {
  FOREGROUND_PROBE_INTERVAL_MS,
  startConnectionMonitor,
} from '../connection/connectionMonitor';
import { subscribeToNetworkChanges } from '../connection/networkChanges';
import { fetchQuery, reconnectFirestore, subscribeToDocument } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { Unsubscribe } from '../firebase/types';
import type { CallReference } from './roomState';

const AS_PATIENT = { identity: 'patient' } as const;

interface CallObserver {
  /** Receives null when the call was purged or belongs to a sign-in that this device has lost. */
  onCall: (call: Call | null) => void;
  onConnectionLost: (isLost: boolean) => void;
}

function checkReachability(): Promise<boolean> {
  return sendRequest('handleCallRequest', 'getServerTime', {}, AS_PATIENT).then(
    () => true,
    () => false,
  );
}

/** Follows one call, and reports when its updates can no longer arrive. */
export function watchCall(
  { hospitalId, callId }: CallReference,
  { onCall, onConnectionLost }: CallObserver,
): Unsubscribe {
  const callPath = getHospitalPath(hospitalId, 'calls', callId);
  const stopListener = subscribeToDocument<Call>(
    callPath,
    {
      onData: onCall,
      onError: (error) =>
        hasErrorCode(error, 'forbidden') ? onCall(null) : onConnectionLost(true),
    },
    AS_PATIENT,
  );

  const monitor = startConnectionMonitor({
    // The SDK would answer a read of the call itself from the open listener, without the server.
    probe: () => fetchQuery({ path: `${callPath}/messages`, limit: 1 }, AS_PATIENT),
    reconnect: () => reconnectFirestore('patient'),
    checkReachability,
    getProbeIntervalMs: () => FOREGROUND_PROBE_INTERVAL_MS,
    onStatus: (status) => onConnectionLost(status === 'lost'),
  });
  const stopNetworkListener = subscribeToNetworkChanges(() => monitor.reconnectNow());
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') monitor.reconnectNow();
  });

  return () => {
    stopListener();
    monitor.stop();
    stopNetworkListener();
    appStateSubscription.remove();
  };
}
