import { isCallOpen, isUrgentAlertPending } from '../../../domain/calls/status';
import { URGENT_COOLDOWN_SECONDS } from '../../../domain/limits';
import type { Call } from '../../../domain/model/call';
import type { StoredRoomState } from './roomStorage';

export type { StoredRoomState };
export type ActiveCall = NonNullable<StoredRoomState['activeCall']>;
export type CallReference = Pick<ActiveCall, 'hospitalId' | 'callId'>;
export type PatientRequest = StoredRoomState['requests'][number];
export type CreateRequest = Extract<PatientRequest, { kind: 'create' }>;
export type CallDraft = CreateRequest['draft'];

export type Reason = ActiveCall['addedReasons'][number];

export const EMERGENCY_DRAFT: CallDraft = {
  type: 'emergency',
  reasonKey: null,
  text: null,
  recording: null,
};

export type CallOutcome =
  'resolved' | 'cancelled' | 'cancelled_by_staff' | 'auto_closed' | 'limited' | 'failed';

export interface RoomState extends StoredRoomState {
  isRestored: boolean;
  roomLookup: 'loading' | 'found' | 'not_found' | 'unreachable';
  /** As of the server's last answer. */
  isSuspended: boolean;
  /** `delayed`: the first request failed or is slow. `expired`: it needs the patient's consent. */
  delivery: 'normal' | 'delayed' | 'expired';
  /** The live document of `activeCall`, once its listener has delivered it. */
  liveCall: Call | null;
  /** The final document of `lastCall`, if this page received it. */
  closedCall: Call | null;
  isConnectionLost: boolean;
  outcome: CallOutcome | null;
  /** What the server refused, while `outcome` is `limited` or `failed`. */
  refusedDrafts: CallDraft[];
}

export const INITIAL_ROOM_STATE: RoomState = {
  room: null,
  requests: [],
  activeCall: null,
  lastCall: null,
  isRestored: false,
  roomLookup: 'loading',
  isSuspended: false,
  delivery: 'normal',
  liveCall: null,
  closedCall: null,
  isConnectionLost: false,
  outcome: null,
  refusedDrafts: [],
};

/** A patient who returns later than this after a call closed gets the call buttons instead. */
const OUTCOME_LIFETIME_MS = 5 * 60_000;

export function listUnsentCalls({ requests }: StoredRoomState): CreateRequest[] {
  return requests.filter((request) => request.kind === 'create');
}

export function findUnsentCall(state: StoredRoomState): CreateRequest | undefined {
  return listUnsentCalls(state)[0];
}

export function isRegularCall(request: PatientRequest): boolean {
  return request.kind === 'create' && request.draft.type === 'regular';
}

export function isRefusal(outcome: CallOutcome | null): outcome is 'limited' | 'failed' {
  return outcome === 'limited' || outcome === 'failed';
}

export function hasRequest({ requests }: StoredRoomState, ...kinds: PatientRequest['kind'][]) {
  return requests.some((request) => kinds.includes(request.kind));
}

export function hasUrgentRequest(state: StoredRoomState): boolean {
  return hasRequest(state, 'urgent') || !listUnsentCalls(state).every(isRegularCall);
}

/**
 * Shows an acknowledged request on the open call without waiting for the next snapshot, which may
 * never come. It changes nothing if that snapshot came first.
 */
export function applyRequestJoined(
  state: RoomState,
  { type, reasonKey, text }: Reason & Pick<ActiveCall, 'type'>,
  requestCount: number,
): RoomState {
  const call = state.activeCall;
  if (!call || requestCount <= call.requestCount) return state;
  const addedReasons = [...call.addedReasons, { reasonKey, text }];
  // An urgent alert needs a new acceptance and a new arrival.
  const urgentFields = { type, status: 'sent', nurseName: null, isUrgentPending: true } as const;
  return {
    ...state,
    activeCall: { ...call, addedReasons, requestCount, ...(type !== 'regular' && urgentFields) },
  };
}

export function applyCallCreated(
  state: RoomState,
  draft: CallDraft,
  created: CallReference & Pick<ActiveCall, 'createdAtMs' | 'requestCount'>,
): RoomState {
  if (state.activeCall?.callId === created.callId) {
    return applyRequestJoined(state, draft, created.requestCount);
  }
  const activeCall: ActiveCall = {
    ...created,
    type: draft.type,
    reasonKey: draft.reasonKey,
    text: draft.text,
    addedReasons: [],
    hasOtherCaller: false,
    status: 'sent',
    nurseName: null,
    isReassigning: false,
    isUrgentPending: false,
    urgentAvailableAtMs: 0,
  };
  const outcome = isRefusal(state.outcome) ? state.outcome : null;
  return { ...state, activeCall, liveCall: null, outcome };
}

export function restoreReplacedCall(state: RoomState, request: CreateRequest): RoomState {
  return { ...state, activeCall: state.activeCall ?? request.replacedCall ?? null };
}

export function applyCallRefused(
  state: RoomState,
  request: CreateRequest,
  outcome: 'limited' | 'failed',
): RoomState {
  const refusedDrafts = [...state.refusedDrafts, request.draft];
  return { ...restoreReplacedCall(state, request), outcome, refusedDrafts };
}

function getClosedOutcome(call: Call): CallOutcome {
  if (call.events.some(({ kind }) => kind === 'auto_closed')) return 'auto_closed';
  if (call.status === 'resolved') return 'resolved';
  return call.statusActorId === call.patientSessionId ? 'cancelled' : 'cancelled_by_staff';
}

export function applyCallSnapshot(state: RoomState, call: Call, serverNowMs: number): RoomState {
  const { activeCall } = state;
  if (activeCall?.callId !== call.id) return state;

  if (!isCallOpen(call)) {
    const isRecent = serverNowMs - call.statusChangedAt.getTime() < OUTCOME_LIFETIME_MS;
    // An existing outcome is the refusal of a later call, which takes precedence.
    const outcome = state.outcome ?? (isRecent ? getClosedOutcome(call) : null);
    return { ...state, activeCall: null, liveCall: null, closedCall: call, outcome };
  }

  const isWaiting = call.status === 'sent' || call.status === 'received';
  const cooldownEndMs = call.lastUrgentAt
    ? call.lastUrgentAt.getTime() + URGENT_COOLDOWN_SECONDS * 1000
    : 0;
  return {
    ...state,
    liveCall: call,
    activeCall: {
      ...activeCall,
      type: call.type,
      reasonKey: call.reasonKey,
      text: call.text,
      addedReasons: call.addedReasons.map(({ reasonKey, text }) => ({ reasonKey, text })),
      requestCount: call.requestCount,
      hasOtherCaller: call.groupCallIds.length > 1,
      status: call.status,
      nurseName: isWaiting ? null : call.holderName,
      isReassigning: isWaiting && call.events.some(({ kind }) => kind === 'accepted'),
      isUrgentPending: isUrgentAlertPending(call),
      createdAtMs: call.createdAt.getTime(),
      urgentAvailableAtMs: Math.max(activeCall.urgentAvailableAtMs, cooldownEndMs),
    },
  };
}

/** Starts the "I feel worse" countdown without waiting for the call's next snapshot. */
export function applyUrgentCooldown(state: RoomState, availableAtMs: number): RoomState {
  if (!state.activeCall) return state;
  return { ...state, activeCall: { ...state.activeCall, urgentAvailableAtMs: availableAtMs } };
}
