import { createStore } from 'zustand/vanilla';
import { CHAT_RETENTION_MS } from '../../../domain/chat/limits';
import { isValidCode, ROOM_CODE_LENGTH } from '../../../domain/codes';
import { hasErrorCode } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { Unsubscribe } from '../firebase/types';
import { getServerTime } from '../serverClock';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createLanguageReporter } from './languageReporter';
import { createPatientGateway } from './patientGateway';
import type { PatientGateway } from './patientGateway.types';
import { ensurePatientSignIn } from './patientSignIn';
import {
  confirmUnsentCalls,
  discardUnsentCalls,
  enqueueCall,
  enqueueCancellation,
  enqueueUrgentAlert,
  holdStaleRequests,
} from './queueUpdates';
import { createRequestQueue, getRetryDelayMs } from './requestQueue';
import { createRequestStamp } from './requestStamp';
import {
  applyCallSnapshot,
  EMERGENCY_DRAFT,
  INITIAL_ROOM_STATE,
  type CallDraft,
  type CallReference,
  type RoomState,
} from './roomState';
import { clearPatientChatCache, createStoredRoom, storedLastRoomCode } from './roomStorage';
import { uploadVoiceReason } from './voiceReason';
import { watchCall } from './watchCall';

const STORED_FIELDS = ['room', 'requests', 'activeCall', 'lastCall'] as const;
const SUSPENSION_CHECK_INTERVAL_MS = 60_000;

const getServerNowMs = () => getServerTime().getTime();

/** `roomCode` is null on a bedside device. */
export function createRoomSession(roomCode: string | null, gateway: PatientGateway) {
  const store = createStore<RoomState>(() => INITIAL_ROOM_STATE);
  const storedRoom = createStoredRoom(roomCode ?? 'bedside');
  const queue = createRequestQueue({ store, gateway, onCallCreated: uploadVoiceReason });
  let isSessionClosed = false;
  let stopWatchingCall: Unsubscribe | undefined;
  let lastCallTimer: ReturnType<typeof setTimeout> | undefined;
  let lookupRetryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleLookup(delayMs: number, failureCount = 0): void {
    clearTimeout(lookupRetryTimer);
    if (!isSessionClosed) lookupRetryTimer = setTimeout(() => loadRoom(failureCount), delayMs);
  }

  async function loadRoom(failureCount = 0): Promise<void> {
    clearTimeout(lookupRetryTimer);
    try {
      const { isSuspended, ...room } = await gateway.getRoom();
      store.setState({ room, isSuspended, roomLookup: 'found' });
      if (roomCode !== null) storedLastRoomCode.write(roomCode);
      if (isSuspended) scheduleLookup(SUSPENSION_CHECK_INTERVAL_MS);
    } catch (error) {
      if (hasErrorCode(error, 'room_not_found')) return store.setState({ roomLookup: 'not_found' });
      store.setState({ roomLookup: 'unreachable' });
      scheduleLookup(getRetryDelayMs(failureCount), failureCount + 1);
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

  function scheduleLastCallExpiry(): void {
    clearTimeout(lastCallTimer);
    const { lastCall } = store.getState();
    if (!lastCall) return;
    const remainingMs = CHAT_RETENTION_MS - Math.abs(Date.now() - lastCall.endedAtMs);
    if (remainingMs > 0) {
      lastCallTimer = setTimeout(scheduleLastCallExpiry, remainingMs);
    } else {
      store.setState({ lastCall: null, closedCall: null });
      clearPatientChatCache();
    }
  }

  function recordLastCall({ hospitalId, callId }: CallReference, call: Call | null): void {
    const hasMessages = call !== null && call.staffMessageCount + call.patientMessageCount > 0;
    store.setState({ lastCall: { hospitalId, callId, endedAtMs: Date.now(), hasMessages } });
    scheduleLastCallExpiry();
  }

  function handleStateChange(state: RoomState, previous: RoomState): void {
    if (isSessionClosed) return;
    const { room, requests, activeCall, lastCall, closedCall } = state;
    if (STORED_FIELDS.some((field) => state[field] !== previous[field])) {
      storedRoom.write({ room, requests, activeCall, lastCall });
    }
    if (state.isSuspended && !previous.isSuspended) scheduleLookup(0);
    if (activeCall?.callId === previous.activeCall?.callId) return;
    subscribeToCall(activeCall);
    if (!previous.activeCall) return;
    const isClosed = closedCall?.id === previous.activeCall.callId;
    // A suspension cancels the open calls, with no actor.
    if (isClosed && closedCall.statusActorId === null) scheduleLookup(0);
    recordLastCall(previous.activeCall, isClosed ? closedCall : previous.liveCall);
  }

  async function restoreState(): Promise<void> {
    const storedState = await storedRoom.read();
    store.setState({ ...storedState, isRestored: true });
    store.subscribe(handleStateChange);
    subscribeToCall(store.getState().activeCall);
    scheduleLastCallExpiry();
    void queue.resumeRequests();
  }

  const restorePromise = restoreState();

  function enqueueRequest(update: (state: RoomState) => RoomState): void {
    const state = store.getState();
    const nextState = update(state);
    if (nextState === state) return;
    store.setState(nextState);
    queue.flushRequests();
  }

  /** A call signs in again by itself, and reports the failure if there still is one. */
  function signInEarly(): void {
    if (roomCode === null || !isValidCode(roomCode, ROOM_CODE_LENGTH)) return;
    ensurePatientSignIn(roomCode).catch((error: unknown) =>
      console.warn('The early patient sign-in failed', error),
    );
  }

  return {
    store: store as ReadonlyStore<RoomState>,
    sendCall: (draft: CallDraft) => enqueueRequest((state) => enqueueCall(state, draft)),
    /** For a tap on the launch screen, which a restored tab can bring back much later. */
    sendLaunchEmergency(tappedAtMs: number): void {
      const stamp = { ...createRequestStamp(), queuedAtMs: tappedAtMs, queuedAtServerMs: null };
      enqueueRequest((state) => holdStaleRequests(enqueueCall(state, EMERGENCY_DRAFT, stamp)));
    },
    /**
     * Signs in, and sends a request that takes the handshake, the CORS preflight and any cold start
     * off the first call. Resolves without waiting for either, once the stored state is restored.
     */
    async connect(): Promise<void> {
      signInEarly();
      gateway.syncClock().catch(() => {});
      await restorePromise;
    },
    /** Loads the room's current details, and signs in ahead of the first tap. */
    async refreshRoom(): Promise<void> {
      await restorePromise;
      if (roomCode !== null && !isValidCode(roomCode, ROOM_CODE_LENGTH)) {
        return store.setState({ roomLookup: 'not_found' });
      }
      signInEarly();
      await loadRoom();
    },
    confirmExpiredCalls: () => enqueueRequest(confirmUnsentCalls),
    discardExpiredCalls: () => enqueueRequest(discardUnsentCalls),
    /** An urgent chat reply passes its message id, the key under which the server also alerts. */
    reportFeelingWorse: (idempotencyKey?: string) =>
      enqueueRequest((state) =>
        enqueueUrgentAlert(state, getServerNowMs(), createRequestStamp(idempotencyKey)),
      ),
    cancelCall: () => enqueueRequest(enqueueCancellation),
    dismissOutcome: () => store.setState({ outcome: null, refusedDrafts: [] }),
    reportLanguage: createLanguageReporter(gateway),
    forgetLastCall: () => store.setState({ lastCall: null, closedCall: null }),
    /** Stops all activity, and erases the calls and unsent requests from memory and storage. */
    closeSession(): void {
      isSessionClosed = true;
      clearTimeout(lookupRetryTimer);
      clearTimeout(lastCallTimer);
      subscribeToCall(null);
      store.setState(({ room }) => ({ ...INITIAL_ROOM_STATE, room }));
      queue.flushRequests();
      storedRoom.clear();
    },
  };
}

export type RoomSession = ReturnType<typeof createRoomSession>;

const sessions = new Map<string, RoomSession>();

/** A session outlives its screen, so that leaving the screen never abandons an unsent call. */
export function getRoomSession(roomCode: string): RoomSession {
  const session =
    sessions.get(roomCode) ?? createRoomSession(roomCode, createPatientGateway(roomCode));
  sessions.set(roomCode, session);
  return session;
}
