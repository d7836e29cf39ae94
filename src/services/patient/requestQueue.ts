import { hasErrorCode } from '../../../domain/errors';
import { URGENT_COOLDOWN_SECONDS } from '../../../domain/limits';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { PatientGateway } from './patientGateway.types';
import {
  applyCallCreated,
  applyUrgentCooldown,
  EMERGENCY_DRAFT,
  enqueueCall,
  enqueueUrgentAlert,
  findUnsentCall,
  restoreReplacedCall,
  type CallDraft,
  type CallReference,
  type CreateRequest,
  type PatientRequest,
  type RoomState,
} from './roomState';

/** A request that is unacknowledged for this long shows the warning, even if it has not failed. */
export const SLOW_REQUEST_MS = 3000;
export const REGULAR_CALL_EXPIRY_MS = 10 * 60_000;
const FIRST_RETRY_DELAY_MS = 500;
export const MAX_RETRY_DELAY_MS = 3000;

interface RequestQueueDependencies {
  store: ReadonlyStore<RoomState>;
  applyUpdate: (update: StateUpdate) => void;
  gateway: PatientGateway;
  createIdempotencyKey: () => string;
  getServerNowMs: () => number;
  /** Runs once for each acknowledged call, however many attempts it took. */
  onCallCreated: (call: CallReference, draft: CallDraft) => void;
}

type StateUpdate = (state: RoomState) => RoomState;

const returnSameState: StateUpdate = (state) => state;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

function isExpired(request: PatientRequest): boolean {
  return (
    request.kind === 'create' &&
    request.draft.type === 'regular' &&
    Date.now() - request.queuedAtMs > REGULAR_CALL_EXPIRY_MS
  );
}

/**
 * Sends `store`'s requests in order, so that a cancellation cannot hit a later call, and retries
 * each until the server accepts or refuses it.
 */
export function createRequestQueue({
  store,
  applyUpdate,
  gateway,
  createIdempotencyKey,
  getServerNowMs,
  onCallCreated,
}: RequestQueueDependencies) {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let slowRequestTimer: ReturnType<typeof setTimeout> | undefined;

  function startCooldown(seconds: number): StateUpdate {
    return (state) => applyUrgentCooldown(state, getServerNowMs() + seconds * 1000);
  }

  async function sendRequest(request: PatientRequest): Promise<StateUpdate> {
    switch (request.kind) {
      case 'create': {
        const created = await gateway.createCall(request);
        if (isQueued(request)) onCallCreated(created, request.draft);
        return (state) => applyCallCreated(state, request.draft, created);
      }
      case 'urgent':
        await gateway.reportFeelingWorse(request.call, request.idempotencyKey);
        return startCooldown(URGENT_COOLDOWN_SECONDS);
      case 'withdraw':
        await gateway.withdrawCallRequest(request.idempotencyKey);
        return returnSameState;
      case 'cancel':
        await gateway.cancelCall(request.call);
        return returnSameState;
    }
  }

  /** An open call outlasts its room's code, and an urgent alert upgrades it without one. */
  function applyRoomNotFound(state: RoomState, { draft }: CreateRequest): RoomState {
    const nextState: RoomState = { ...state, roomLookup: 'not_found' };
    if (!state.activeCall) return nextState;
    return draft.type === 'emergency'
      ? enqueueUrgentAlert(nextState, createIdempotencyKey(), getServerNowMs())
      : { ...nextState, outcome: 'failed' };
  }

  /** Returns null for a failure that a retry can fix. */
  function getRefusalUpdate(request: PatientRequest, error: unknown): StateUpdate | null {
    switch (request.kind) {
      case 'create':
        if (hasErrorCode(error, 'call_limit_reached')) {
          return (state) => ({ ...restoreReplacedCall(state, request), outcome: 'limited' });
        }
        if (hasErrorCode(error, 'room_not_found')) {
          return (state) => applyRoomNotFound(restoreReplacedCall(state, request), request);
        }
        if (hasErrorCode(error, 'invalid_request', 'forbidden', 'call_closed')) {
          return (state) => ({ ...restoreReplacedCall(state, request), outcome: 'failed' });
        }
        return null;
      case 'urgent':
        if (hasErrorCode(error, 'urgent_cooldown')) {
          return startCooldown(Number(error.params.seconds));
        }
        // The call is gone, but the patient still feels worse.
        if (hasErrorCode(error, 'call_closed', 'not_found', 'forbidden')) {
          return (state) =>
            enqueueCall(
              { ...state, activeCall: null, liveCall: null },
              EMERGENCY_DRAFT,
              createIdempotencyKey(),
              Date.now(),
            );
        }
        return null;
      case 'withdraw':
      case 'cancel':
        // A server fault in a cancellation must not hold back the call that is queued behind it.
        if (hasErrorCode(error, 'unreachable')) return null;
        if (findUnsentCall(store.getState())) return returnSameState;
        if (hasErrorCode(error, 'internal', 'conflict', 'unauthenticated')) return null;
        // Refused, as when the nurse has arrived: the call's listener shows its actual state.
        return request.kind === 'cancel'
          ? (state) => ({ ...state, activeCall: request.call, outcome: null })
          : returnSameState;
    }
  }

  function isQueued(request: PatientRequest): boolean {
    return store.getState().requests.includes(request);
  }

  function completeRequest(request: PatientRequest, update: StateUpdate): void {
    failureCount = 0;
    applyUpdate((state) =>
      update({
        ...state,
        requests: state.requests.filter((queued) => queued !== request),
        delivery: 'normal',
      }),
    );
    flushRequests();
  }

  function setDelivery(delivery: RoomState['delivery']): void {
    applyUpdate((state) => ({ ...state, delivery }));
  }

  async function attemptRequest(request: PatientRequest): Promise<void> {
    try {
      const update = await sendRequest(request);
      if (isQueued(request)) completeRequest(request, update);
    } catch (error) {
      if (!isQueued(request) || store.getState().delivery === 'expired') return;
      const update = getRefusalUpdate(request, error);
      if (update) return completeRequest(request, update);
      if (!hasErrorCode(error, 'unreachable')) console.warn(`Retrying "${request.kind}"`, error);
      setDelivery('delayed');
      clearTimeout(retryTimer);
      retryTimer = setTimeout(flushRequests, getRetryDelayMs(failureCount++));
    }
  }

  /** Sends the first request now, without waiting for an earlier attempt that may never return. */
  function flushRequests(): void {
    clearTimeout(retryTimer);
    clearTimeout(slowRequestTimer);
    const [request] = store.getState().requests;
    if (!request) return setDelivery('normal');
    if (isExpired(request)) return setDelivery('expired');
    slowRequestTimer = setTimeout(() => setDelivery('delayed'), SLOW_REQUEST_MS);
    void attemptRequest(request);
  }

  return { flushRequests };
}
