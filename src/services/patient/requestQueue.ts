import type { StoreApi } from 'zustand';
import { hasErrorCode } from '../../../domain/errors';
import { SLOW_REQUEST_MS, URGENT_COOLDOWN_SECONDS } from '../../../domain/limits';
import { getServerTime } from '../serverClock';
import type { PatientGateway } from './patientGateway.types';
import { enqueueCall, enqueueUrgentAlert, holdStaleRequests } from './queueUpdates';
import { isRequestStale } from './requestStamp';
import {
  applyCallCreated,
  applyCallRefused,
  applyRequestJoined,
  applyUrgentCooldown,
  EMERGENCY_DRAFT,
  hasRequest,
  isRegularCall,
  restoreReplacedCall,
  type CallDraft,
  type CallReference,
  type CreateRequest,
  type PatientRequest,
  type RoomState,
} from './roomState';

const FIRST_RETRY_DELAY_MS = 500;
export const MAX_RETRY_DELAY_MS = 3000;

interface RequestQueueDependencies {
  store: StoreApi<RoomState>;
  gateway: PatientGateway;
  /** Runs once for each acknowledged call, however many attempts it took. */
  onCallCreated: (call: CallReference, draft: CallDraft) => void;
}

type StateUpdate = (state: RoomState) => RoomState;

const URGENT_REQUEST = { type: 'urgent_worse', reasonKey: null, text: null } as const;

const returnSameState: StateUpdate = (state) => state;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** An emergency keeps trying for as long as its page stays open. */
function isExpired(request: PatientRequest): boolean {
  if (request.kind !== 'create') return false;
  return request.needsConsent || (isRegularCall(request) && isRequestStale(request));
}

/**
 * Sends `store`'s requests in order, so that a cancellation cannot hit a later call, and retries
 * each until the server accepts or refuses it.
 */
export function createRequestQueue({ store, gateway, onCallCreated }: RequestQueueDependencies) {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let slowRequestTimer: ReturnType<typeof setTimeout> | undefined;

  function startCooldown(seconds: number): StateUpdate {
    return (state) => applyUrgentCooldown(state, getServerTime().getTime() + seconds * 1000);
  }

  async function sendRequest(request: PatientRequest): Promise<StateUpdate> {
    switch (request.kind) {
      case 'create': {
        const created = await gateway.createCall(request);
        if (isQueued(request)) onCallCreated(created, request.draft);
        return (state) => applyCallCreated(state, request.draft, created);
      }
      case 'urgent': {
        const { requestCount } = await gateway.reportFeelingWorse(
          request.call,
          request.idempotencyKey,
        );
        const updateCooldown = startCooldown(URGENT_COOLDOWN_SECONDS);
        return (state) => updateCooldown(applyRequestJoined(state, URGENT_REQUEST, requestCount));
      }
      case 'withdraw':
        await gateway.withdrawCallRequest(request.idempotencyKey);
        return returnSameState;
      case 'cancel':
        await gateway.cancelCall(request.call);
        return returnSameState;
    }
  }

  /** An open call outlasts its room's code, and an urgent alert upgrades it without one. */
  function applyRoomNotFound(state: RoomState, request: CreateRequest): RoomState {
    const nextState: RoomState = {
      ...restoreReplacedCall(state, request),
      roomLookup: 'not_found',
    };
    if (!nextState.activeCall) return nextState;
    return request.draft.type === 'emergency'
      ? enqueueUrgentAlert(nextState, getServerTime().getTime())
      : applyCallRefused(nextState, request, 'failed');
  }

  /** Returns null for a failure that a retry can fix. */
  function getRefusalUpdate(request: PatientRequest, error: unknown): StateUpdate | null {
    switch (request.kind) {
      case 'create':
        if (hasErrorCode(error, 'call_limit_reached')) {
          return (state) => applyCallRefused(state, request, 'limited');
        }
        if (hasErrorCode(error, 'hospital_suspended')) {
          return (state) => ({ ...state, isSuspended: true });
        }
        if (hasErrorCode(error, 'room_not_found')) {
          return (state) => applyRoomNotFound(state, request);
        }
        if (hasErrorCode(error, 'invalid_request', 'forbidden', 'call_closed')) {
          return (state) => applyCallRefused(state, request, 'failed');
        }
        return null;
      case 'urgent':
        if (hasErrorCode(error, 'urgent_cooldown')) {
          return startCooldown(Number(error.params.seconds));
        }
        // The call is gone, but the patient still feels worse.
        if (hasErrorCode(error, 'call_closed', 'not_found', 'forbidden')) {
          return (state) =>
            enqueueCall({ ...state, activeCall: null, liveCall: null }, EMERGENCY_DRAFT);
        }
        return null;
      case 'withdraw':
      case 'cancel':
        // A server fault in a cancellation must not hold back the call that is queued behind it.
        if (hasErrorCode(error, 'unreachable')) return null;
        if (hasRequest(store.getState(), 'create')) return returnSameState;
        if (hasErrorCode(error, 'internal', 'conflict', 'unauthenticated')) return null;
        // Refused, as after an arrival or another phone's request: the call's listener shows its actual state.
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
    store.setState((state) =>
      update({
        ...state,
        requests: state.requests.filter((queued) => queued !== request),
        delivery: 'normal',
      }),
    );
    flushRequests();
  }

  function setDelivery(delivery: RoomState['delivery']): void {
    store.setState((state) => ({ ...state, delivery }));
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

  /** Sends what an earlier page left in the queue, and asks first about what has gone stale. */
  async function resumeRequests(): Promise<void> {
    // Without an answer, the device's clock decides.
    if (hasRequest(store.getState(), 'create', 'urgent')) await gateway.syncClock().catch(() => {});
    store.setState(holdStaleRequests);
    flushRequests();
  }

  return { flushRequests, resumeRequests };
}
