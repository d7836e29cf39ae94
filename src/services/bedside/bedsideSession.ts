import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { Battery, BedsideDevice } from '../../../domain/model/bedsideDevice';
import { patientChatCache, patientOutbox } from '../chat/patientOutbox';
import { getCurrentUid } from '../firebase/auth';
import { reconnectFirestore, updateDocument } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import { SERVER_TIME } from '../firebase/types';
import { createRequestGateway } from '../patient/patientGateway';
import { createRoomSession } from '../patient/roomSession';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { readBattery } from './battery';

/** A third of `DEVICE_OFFLINE_SECONDS`, so that one lost heartbeat raises no warning on the board. */
export const HEARTBEAT_INTERVAL_MS = 30_000;
const REQUEST_OPTIONS = { identity: 'patient', timeoutMs: 10_000 } as const;

export interface BedsideBinding {
  hospitalId: string;
  deviceId: string;
}

interface BedsideSessionState {
  battery: Battery | null;
  isRevoked: boolean;
}

/**
 * Runs the room session of a bedside device, whose room lookup is also its heartbeat. It therefore
 * counts as online only while the call function and Firestore both answer it, and the session's
 * `roomLookup` is `unreachable` otherwise.
 */
export function startBedsideSession({ hospitalId, deviceId }: BedsideBinding) {
  const store = createStore<BedsideSessionState>(() => ({ battery: null, isRevoked: false }));
  const room = createRoomSession(null, { ...createRequestGateway(null), getRoom: sendHeartbeat });

  async function checkIn() {
    // Auth signs a device out by itself only when the server refuses its sign-in.
    if ((await getCurrentUid('patient')) !== deviceId) {
      throw new RequestError('forbidden', `Bedside device ${deviceId} is signed out`);
    }
    const { activeCall, lastCall, requests } = room.store.getState();
    const isIdle = activeCall === null && lastCall === null && requests.length === 0;
    return sendRequest('handleCallRequest', 'checkInBedsideDevice', { isIdle }, REQUEST_OPTIONS);
  }

  async function writeLastSeen(): Promise<void> {
    const path = getHospitalPath(hospitalId, 'bedsideDevices', deviceId);
    const changes = { lastSeen: SERVER_TIME, battery: store.getState().battery } as const;
    try {
      await updateDocument<BedsideDevice>(path, changes, REQUEST_OPTIONS);
    } catch (error) {
      // Between calls, no connection monitor replaces an SDK instance that has stopped working.
      reconnectFirestore('patient').catch(console.warn);
      throw error;
    }
  }

  async function sendHeartbeat() {
    store.setState({ battery: await readBattery() });
    const summary = await checkIn().catch(async (error: unknown) => {
      if (hasErrorCode(error, 'forbidden')) markRevoked();
      // Otherwise the board would report the device as offline when its room is activated again.
      if (hasErrorCode(error, 'room_not_found')) await writeLastSeen();
      throw error;
    });
    await writeLastSeen();
    return summary;
  }

  function eraseChat(): void {
    void patientOutbox.clear();
    void patientChatCache.clearChats();
  }

  function stopSession(): void {
    room.closeSession();
    eraseChat();
  }

  function markRevoked(): void {
    store.setState({ isRevoked: true });
    stopSession();
  }

  return {
    store: store as ReadonlyStore<BedsideSessionState>,
    room,
    /**
     * Sends heartbeats until the returned function is called. The screen calls it, so that a device
     * whose buttons are hidden or have crashed goes offline.
     */
    startHeartbeats(): () => void {
      const timer = setInterval(() => {
        if (AppState.currentState !== 'background') void room.refreshRoom();
      }, HEARTBEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    /** Erases the previous call from the device, and has the server end the access to it. */
    eraseLastCall(): void {
      const { lastCall } = room.store.getState();
      room.forgetLastCall();
      eraseChat();
      if (lastCall) void room.refreshRoom();
    },
    stopSession,
  };
}

export type BedsideSession = ReturnType<typeof startBedsideSession>;
