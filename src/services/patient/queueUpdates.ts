import { createRequestStamp, isRequestStale } from './requestStamp';
import {
  EMERGENCY_DRAFT,
  hasRequest,
  isRegularCall,
  listUnsentCalls,
  restoreReplacedCall,
  type CallDraft,
  type CreateRequest,
  type PatientRequest,
  type RoomState,
} from './roomState';
import type { RequestStamp } from './roomStorage';

function buildCreateRequest(draft: CallDraft, stamp: RequestStamp): CreateRequest {
  return { ...stamp, kind: 'create', draft, needsConsent: false, supersededKeys: [] };
}

/** `request` under a new key and time. The old key is kept, since it may have committed. */
function renewRequest(request: CreateRequest): CreateRequest {
  const supersededKeys = [...request.supersededKeys, request.idempotencyKey];
  return { ...request, ...createRequestStamp(), needsConsent: false, supersededKeys };
}

/** An emergency or urgent alert never waits behind a regular call. */
function insertByPriority(requests: PatientRequest[], request: PatientRequest): PatientRequest[] {
  if (isRegularCall(request)) return [...requests, request];
  const otherRequests = requests.filter((queued) => !isRegularCall(queued));
  return [...otherRequests, request, ...requests.filter(isRegularCall)];
}

/** The patient's consent to the calls that waited too long. */
export function confirmUnsentCalls(state: RoomState): RoomState {
  const isHeld = listUnsentCalls(state).some(({ needsConsent }) => needsConsent);
  if (state.delivery !== 'expired' && !isHeld) return state;
  const requests = state.requests.map((request) =>
    request.kind === 'create' ? renewRequest(request) : request,
  );
  return { ...state, requests, delivery: 'normal' };
}

/** Queues a call, or a further reason for the open or unsent one. The server joins them. */
export function enqueueCall(
  previousState: RoomState,
  draft: CallDraft,
  stamp = createRequestStamp(),
): RoomState {
  const state: RoomState = {
    ...confirmUnsentCalls(previousState),
    outcome: null,
    refusedDrafts: [],
  };
  const unsentCalls = listUnsentCalls(state);
  const hasWords = draft.text !== null || draft.recording !== null;
  const isRepeat = unsentCalls.some(
    ({ draft: { type, reasonKey } }) =>
      type === draft.type && (draft.reasonKey === null || reasonKey === draft.reasonKey),
  );
  if (isRepeat && !hasWords) return state;

  const [firstCall] = unsentCalls;
  if (firstCall && draft.type === 'emergency' && draft.reasonKey === null && !hasWords) {
    const upgrade = renewRequest({
      ...firstCall,
      draft: { ...firstCall.draft, type: 'emergency' },
    });
    const requests = state.requests.map((queued) => (queued === firstCall ? upgrade : queued));
    return { ...state, requests };
  }

  // A regular request while the nurse is in the room starts a new call.
  const { activeCall } = state;
  const isNewCall = draft.type === 'regular' && activeCall?.status === 'with_patient';
  const request = {
    ...buildCreateRequest(draft, stamp),
    ...(isNewCall && { replacedCall: activeCall }),
  };
  return {
    ...state,
    ...(isNewCall && { activeCall: null, liveCall: null }),
    requests: insertByPriority(state.requests, request),
  };
}

export function enqueueUrgentAlert(
  state: RoomState,
  serverNowMs: number,
  stamp = createRequestStamp(),
): RoomState {
  const { activeCall } = state;
  if (!activeCall || serverNowMs < activeCall.urgentAvailableAtMs || hasRequest(state, 'urgent')) {
    return state;
  }
  const call = { hospitalId: activeCall.hospitalId, callId: activeCall.callId };
  return {
    ...state,
    requests: insertByPriority(state.requests, { ...stamp, kind: 'urgent', call }),
  };
}

/** Holds each stale request for consent. An urgent alert becomes an emergency: its call may be over. */
export function holdStaleRequests(state: RoomState): RoomState {
  const requests = state.requests.map((request) => {
    if (request.kind === 'withdraw' || request.kind === 'cancel') return request;
    if (!isRequestStale(request)) return request;
    const call = request.kind === 'create' ? request : buildCreateRequest(EMERGENCY_DRAFT, request);
    return { ...call, needsConsent: true };
  });
  return { ...state, requests };
}

/** Drops the unsent calls, and withdraws every key of theirs that may have committed. */
function withdrawUnsentCalls(state: RoomState): RoomState {
  const withdrawals = listUnsentCalls(state)
    .flatMap(({ supersededKeys, idempotencyKey }) => [...supersededKeys, idempotencyKey])
    .map((idempotencyKey) => ({ kind: 'withdraw' as const, idempotencyKey }));
  return {
    ...state,
    requests: [...state.requests.filter(({ kind }) => kind !== 'create'), ...withdrawals],
    delivery: state.delivery === 'expired' ? 'normal' : state.delivery,
  };
}

/** The patient's refusal of the calls that waited too long. An open call stays open. */
export function discardUnsentCalls(state: RoomState): RoomState {
  return listUnsentCalls(state).reduce(restoreReplacedCall, withdrawUnsentCalls(state));
}

/** Drops what is unsent, and cancels the open call. */
export function enqueueCancellation(previousState: RoomState): RoomState {
  const { activeCall } = previousState;
  if (!activeCall && !hasRequest(previousState, 'create')) return previousState;

  const state = withdrawUnsentCalls(previousState);
  const requests: PatientRequest[] = [
    ...state.requests.filter(({ kind }) => kind !== 'urgent'),
    ...(activeCall ? [{ kind: 'cancel' as const, call: activeCall }] : []),
  ];
  return { ...state, requests, activeCall: null, liveCall: null, outcome: 'cancelled' };
}
