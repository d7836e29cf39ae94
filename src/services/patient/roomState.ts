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

export const EMERGENCY_DRAFT: CallDraft = {
  type: 'emergency',
  reasonKey: null,
  text: null,
  recording: null,
};

export type CallOutcome = 'resolved' | 'cancelled' | 'cancelled_by_staff' | 'limited' | 'failed';

export interface RoomState extends StoredRoomState {
  isRestored: boolean;
  roomLookup: 'loading' | 'found' | 'not_found' | 'unreachable';
  /** `delayed`: the first request failed or is slow. `expired`: it needs the patient's consent. */
  delivery: 'normal' | 'delayed' | 'expired';
  /** The live document of `activeCall`, once its listener has delivered it. */
  liveCall: Call | null;
  /** The final document of the last call, kept so that its chat stays readable. */
  closedCall: Call | null;
  isConnectionLost: boolean;
  outcome: CallOutcome | null;
}

export const INITIAL_ROOM_STATE: RoomState = {
  room: null,
  requests: [],
  activeCall: null,
  isRestored: false,
  roomLookup: 'loading',
  delivery: 'normal',
  liveCall: null,
  closedCall: null,
  isConnectionLost: false,
  outcome: null,
};

/** A patient who returns later than this after a call closed gets the call buttons instead. */
const OUTCOME_LIFETIME_MS = 5 * 60_000;

export function findUnsentCall({ requests }: StoredRoomState): CreateRequest | undefined {
  return requests.find((request) => request.kind === 'create');
}

export function hasRequest({ requests }: StoredRoomState, ...kinds: PatientRequest['kind'][]) {
  return requests.some((request) => kinds.includes(request.kind));
}

/**
 * Queues a call in place of any unsent one, so that an emergency never waits behind a regular
 * call. The server merges the two if both arrive, because a session has one open call per room.
 */
export function enqueueCall(
  state: RoomState,
  draft: CallDraft,
  idempotencyKey: string,
  nowMs: number,
): RoomState {
  const unsentCall = findUnsentCall(state);
  if (unsentCall?.draft.type === 'emergency') return state;

  // Calling again from `with_patient` starts a new call; otherwise the open call is upgraded.
  const replacedCall = state.activeCall?.status === 'with_patient' ? state.activeCall : undefined;
  const isUpgrade = unsentCall && draft.type === 'emergency';
  const request: CreateRequest = {
    kind: 'create',
    idempotencyKey,
    draft: isUpgrade ? { ...unsentCall.draft, type: 'emergency' } : draft,
    queuedAtMs: nowMs,
    supersededKeys: unsentCall ? [...unsentCall.supersededKeys, unsentCall.idempotencyKey] : [],
    replacedCall: replacedCall ?? unsentCall?.replacedCall,
  };
  return {
    ...state,
    ...(replacedCall && { activeCall: null, liveCall: null }),
    closedCall: null,
    requests: [...state.requests.filter((queued) => queued !== unsentCall), request],
    delivery: state.delivery === 'expired' ? 'normal' : state.delivery,
    outcome: null,
  };
}

export function enqueueUrgentAlert(
  state: RoomState,
  idempotencyKey: string,
  serverNowMs: number,
): RoomState {
  const { activeCall } = state;
  if (!activeCall || serverNowMs < activeCall.urgentAvailableAtMs || hasRequest(state, 'urgent')) {
    return state;
  }
  const call = { hospitalId: activeCall.hospitalId, callId: activeCall.callId };
  return { ...state, requests: [...state.requests, { kind: 'urgent', idempotencyKey, call }] };
}

/** Drops what is unsent, withdraws every key that may have committed, and cancels the open call. */
export function enqueueCancellation(state: RoomState): RoomState {
  const unsentCall = findUnsentCall(state);
  if (!unsentCall && !state.activeCall) return state;

  const unsentKeys = unsentCall ? [...unsentCall.supersededKeys, unsentCall.idempotencyKey] : [];
  const requests: PatientRequest[] = [
    ...state.requests.filter(({ kind }) => kind === 'withdraw' || kind === 'cancel'),
    ...unsentKeys.map((idempotencyKey) => ({ kind: 'withdraw' as const, idempotencyKey })),
    ...(state.activeCall ? [{ kind: 'cancel' as const, call: state.activeCall }] : []),
  ];
  return {
    ...state,
    requests,
    activeCall: null,
    liveCall: null,
    delivery: state.delivery === 'expired' ? 'normal' : state.delivery,
    outcome: 'cancelled',
  };
}

export function applyCallCreated(
  state: RoomState,
  draft: CallDraft,
  created: CallReference & { createdAtMs: number },
): RoomState {
  if (state.activeCall?.callId === created.callId) {
    const type = state.activeCall.type === 'regular' ? draft.type : state.activeCall.type;
    return { ...state, activeCall: { ...state.activeCall, type } };
  }
  const activeCall: ActiveCall = {
    ...created,
    type: draft.type,
    reasonKey: draft.reasonKey,
    status: 'sent',
    nurseName: null,
    isReassigning: false,
    isUrgentPending: false,
    urgentAvailableAtMs: 0,
  };
  return { ...state, activeCall, liveCall: null, closedCall: null, outcome: null };
}

export function restoreReplacedCall(state: RoomState, request: CreateRequest): RoomState {
  return { ...state, activeCall: request.replacedCall ?? state.activeCall };
}

function getClosedOutcome(call: Call): CallOutcome {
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
