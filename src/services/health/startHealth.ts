import { debounce } from 'es-toolkit';
import { jobHeartbeatSchema } from '../../../domain/model/alert';
import { systemStore } from '../alerts/systemIntegration';
import { audioStore } from '../audio/audioStore';
import { openCallsStore } from '../calls/openCallsStore';
import { connectionStore } from '../connection/connectionStore';
import { subscribeToDocument } from '../firebase/database';
import type { Unsubscribe } from '../firebase/types';
import { resetHealth, updateHealthInput } from './healthStore';

const JOB_HEARTBEAT_REF = { path: 'system/escalationJob', schema: jobHeartbeatSchema };

/** After a reconnection, the other listeners can catch up just after the connection's own probe. */
const CATCH_UP_DELAY_MS = 1_000;

function readStores(): void {
  const { status, calls, helpRequests } = openCallsStore.getState();
  updateHealthInput({
    connectionStatus: connectionStore.getState().status,
    openRequests: status === 'live' ? [...calls, ...helpRequests] : [],
    canSound: !audioStore.getState().isBlocked && !systemStore.getState().isVolumeLow,
  });
}

/** Feeds `healthStore` from the connection, the job's heartbeat, the open calls and the audio. */
export function startHealth(): Unsubscribe {
  const recordConfirmation = debounce(
    () => updateHealthInput({ confirmedAt: connectionStore.getState().lastConfirmedAt }),
    CATCH_UP_DELAY_MS,
  );

  readStores();
  recordConfirmation();
  const stopFunctions = [
    ...[connectionStore, openCallsStore, audioStore, systemStore].map((store) =>
      store.subscribe(readStores),
    ),
    connectionStore.subscribe(() => recordConfirmation()),
    subscribeToDocument(JOB_HEARTBEAT_REF, {
      onData: (jobHeartbeat) => updateHealthInput({ jobHeartbeat }),
      onError: () => updateHealthInput({ jobHeartbeat: null }),
    }),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    recordConfirmation.cancel();
    resetHealth();
  };
}
