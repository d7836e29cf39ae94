import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand';
import { isValidCode, ROOM_CODE_LENGTH } from '../../../domain/codes';
import { hasErrorCode } from '../../../domain/errors';
import type { Unsubscribe } from '../firebase/types';
import { getServerTime } from '../serverClock';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createPatientGateway } from './patientGateway';
import { ensurePatientSignIn } from './patientSignIn';
import { createRequestQueue, getRetryDelayMs } from './requestQueue';
import {
  applyCallSnapshot,
  enqueueCall,
  enqueueCancellation,
  enqueueUrgentAlert,
  findUnsentCall,
  INITIAL_ROOM_STATE,
  type CallDraft,
  type CallReference,
  type RoomState,
} from './roomState';
import { createStoredRoom, storedLastRoomCode } from './roomStorage';
import { uploadVoiceReason } from './voiceReason';
import { watchCall } from './watchCall';

// Keys are scoped to the uid, so they need no secrecy, and crypto.randomUUID needs HTTPS.
const createIdempotencyKey = () => nanoid();
const getServerNowMs = () => getServerTime().getTime();

function createRoomSession(roomCode: string) {
  const store = createStore<RoomState>(() => INITIAL_ROOM_STATE);
  const storedRoom = createStoredRoom(roomCode);
  const gateway = createPatientGateway(roomCode);
  const queue = createRequestQueue({
    store,
    applyUpdate: store.setState,
    gateway,
    createIdempotencyKey,
    getServerNowMs,
    onCallCreated: uploadVoiceReason,
  });
  let stopWatchingCall: Unsubscribe | undefined;
  let lookupRetryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadRoom(failureCount = 0): Promise<void> {
    clearTimeout(lookupRetryTimer);
    try {
      store.setState({ room: await gateway.getRoom(), roomLookup: 'found' });
      storedLastRoomCode.write(roomCode);
    } catch (error) {
      if (hasErrorCode(error, 'room_not_found')) return store.setState({ roomLookup: 'not_found' });
      store.setState({ roomLookup: 'unreachable' });
      clearTimeout(lookupRetryTimer);
      lookupRetryTimer = setTimeout(
        () => loadRoom(failureCount + 1),
        getRetryDelayMs(failureCount),
      );
    }
  }

  function subscribeToCall(call: CallReference | null): void {
    stopWatchingCall?.();
    stopWatchingCall = undefined;
    store.setState({ isConnectionLost: false });
    if (call === null) return;
    stopWatchingCall = watchCall(call, {
      onCall: (liveCall) =>
        store.setState((state) =>
          liveCall
            ? applyCallSnapshot(state, liveCall, getServerNowMs())
            : { activeCall: null, liveCall: null },
        ),
      onConnectionLost: (isConnectionLost) => store.setState({ isConnectionLost }),
    });
  }

  function handleStateChange(state: RoomState, previous: RoomState): void {
    const { room, requests, activeCall } = state;
    if (
      room !== previous.room ||
      requests !== previous.requests ||
      activeCall !== previous.activeCall
    ) {
      storedRoom.write({ room, requests, activeCall });
    }
    if (activeCall?.callId !== previous.activeCall?.callId) subscribeToCall(activeCall);
  }

  async function restoreState(): Promise<void> {
    const storedState = await storedRoom.read();
    store.setState({ ...storedState, isRestored: true });
    store.subscribe(handleStateChange);
    subscribeToCall(store.getState().activeCall);
    queue.flushRequests();
  }

  const restorePromise = restoreState();

  function enqueueRequest(update: (state: RoomState) => RoomState): void {
    const state = store.getState();
    const nextState = update(state);
    if (nextState === state) return;
    store.setState(nextState);
    queue.flushRequests();
  }

  function sendCall(draft: CallDraft): void {
    enqueueRequest((state) => enqueueCall(state, draft, createIdempotencyKey(), Date.now()));
  }

  return {
    store: store as ReadonlyStore<RoomState>,
    sendCall,
    /** Loads the room's current details, and signs in ahead of the first tap. */
    async refreshRoom(): Promise<void> {
      await restorePromise;
      if (!isValidCode(roomCode, ROOM_CODE_LENGTH)) {
        return store.setState({ roomLookup: 'not_found' });
      }
      // A call signs in again by itself, and reports the failure if there still is one.
      ensurePatientSignIn(roomCode).catch((error: unknown) =>
        console.warn('The early patient sign-in failed', error),
      );
      await loadRoom();
    },
    /** Sends a regular call whose `delivery` is `expired`. */
    confirmExpiredCall(): void {
      const unsentCall = findUnsentCall(store.getState());
      if (unsentCall) sendCall(unsentCall.draft);
    },
    /** An urgent chat reply passes its message id, the key under which the server also alerts. */
    reportFeelingWorse: (idempotencyKey = createIdempotencyKey()) =>
      enqueueRequest((state) => enqueueUrgentAlert(state, idempotencyKey, getServerNowMs())),
    cancelCall: () => enqueueRequest(enqueueCancellation),
    dismissOutcome: () => store.setState({ outcome: null, closedCall: null }),
  };
}

type RoomSession = ReturnType<typeof createRoomSession>;

const sessions = new Map<string, RoomSession>();

/** A session outlives its screen, so that leaving the screen never abandons an unsent call. */
export function getRoomSession(roomCode: string): RoomSession {
  const session = sessions.get(roomCode) ?? createRoomSession(roomCode);
  sessions.set(roomCode, session);
  return session;
}
