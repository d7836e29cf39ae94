import { AppState } from 'react-native';
import * as v from 'valibot';
import { getAppServices } from '../appServices';
import { fetchDocument, reconnectFirestore } from '../firebase/database';
import type { Identity } from '../firebase/types';
import {
  BACKGROUND_PROBE_INTERVAL_MS,
  FOREGROUND_PROBE_INTERVAL_MS,
  MAX_PROBE_TIMEOUT_MS,
  startConnectionMonitor,
  type ConnectionStatus,
} from './connectionMonitor';
import { subscribeToNetworkChanges } from './networkChanges';

/** Nothing listens to this document: the SDK would answer such a fetch from the listener's data. */
export function fetchProbeDocument(identity: Identity): Promise<unknown> {
  const ref = { path: 'system/connectionProbe', schema: v.unknown() };
  return fetchDocument(ref, { identity, timeoutMs: MAX_PROBE_TIMEOUT_MS });
}

/** Any HTTP response counts. The request reads no document, so it is not billed. */
export function checkReachability(signal: AbortSignal): Promise<boolean> {
  const { firestoreOrigin } = getAppServices().settings;
  return fetch(`${firestoreOrigin}/`, { mode: 'no-cors', cache: 'no-store', signal }).then(
    () => true,
    () => false,
  );
}

/** Monitors the Firestore connection of `identity`, and renews it on resume and network change. */
export function monitorConnection(
  identity: Identity,
  onStatus: (status: ConnectionStatus) => void,
  probe = () => fetchProbeDocument(identity),
) {
  const monitor = startConnectionMonitor({
    probe,
    onStatus,
    checkReachability,
    reconnect: () => reconnectFirestore(identity),
    getProbeIntervalMs: () =>
      AppState.currentState === 'background'
        ? BACKGROUND_PROBE_INTERVAL_MS
        : FOREGROUND_PROBE_INTERVAL_MS,
  });

  // iOS also reports `inactive` for a system dialog, which leaves the streams intact.
  let wasInBackground = AppState.currentState === 'background';
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) monitor.reconnectNow();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
  const stopWatchingNetwork = subscribeToNetworkChanges(monitor.reconnectNow);

  return {
    ...monitor,
    stop: () => {
      appStateSubscription.remove();
      stopWatchingNetwork();
      monitor.stop();
    },
  };
}
