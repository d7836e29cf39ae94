import { union } from 'es-toolkit';
import { RequestError } from '../errors';
import type { Call, CallStatus } from '../model/call';
import { buildHolderRemoval, getHolder } from '../model/callEvent';
import type { AlertSettings } from '../model/hospital';
import type { Staff } from '../model/staff';
import { createArrivalTimer } from './arrival';
import { canChangeStatus } from './availableActions';
import { addEvent, addNotice, setStatus, stopRinging, type CallUpdate } from './callUpdate';
import { skipDeclinedSteps } from './chainAlerts';
import { declineHandOver, handOverToColleague, returnToPool } from './handOver';
import { isAlertSuperseded, listRoundDeclinerIds } from './rounds';
import type { StaffDirectory } from './staffDirectory';
import { canTransition, isAwaitingArrival, isCallOpen, isCallWaiting } from './status';

// Repeating an action that already succeeded changes nothing, so a lost response can be retried.

export function requireOpenCall(call: Call): void {
  if (!isCallOpen(call)) throw new RequestError('call_closed', `Call ${call.id} is ${call.status}`);
}

/** Closing a call must not discard a reason, phone or urgent alert that the caller has not seen. */
export function requireRequestsSeen({ id, requestCount }: Call, seenRequestCount: number): void {
  if (seenRequestCount >= requestCount) return;
  throw new RequestError(
    'request_unseen',
    `Call ${id} has requestCount ${requestCount}, but seenRequestCount is ${seenRequestCount}`,
  );
}

function createAlreadyAcceptedError({ id, holderName }: Call): RequestError {
  return new RequestError('already_accepted', `Call ${id} is already accepted`, {
    name: holderName ?? '',
  });
}

export async function applyAccept(
  call: Call,
  { staff, settings }: { staff: Staff; settings: AlertSettings },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  requireOpenCall(call);
  if (!isCallWaiting(call)) {
    if (call.holderStaffId === staff.id) return { call };
    throw createAlreadyAcceptedError(call);
  }
  const acceptedCall: Call = {
    ...addEvent(setStatus(call, 'accepted', staff.id, now), 'accepted', staff, now),
    receivedAt: call.receivedAt ?? now,
    holderStaffId: staff.id,
    holderName: staff.displayName,
    previousHolder: null,
    arrivalTimer: createArrivalTimer(call, settings, now),
  };
  const previousHolderId = call.previousHolder?.id ?? null;
  if (previousHolderId === staff.id) return { call: acceptedCall };
  return addNotice({ call: acceptedCall }, 'taken_over', previousHolderId, directory);
}

/** "I'm here". The person at the bed takes the call over from a holder who is still on the way. */
export async function applyArrival(
  call: Call,
  actor: { staff: Staff; settings: AlertSettings },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const isTakeOver = isAwaitingArrival(call) && call.holderStaffId !== actor.staff.id;
  const acceptableCall: Call = isTakeOver
    ? { ...call, ...buildHolderRemoval(call), status: 'received', previousHolder: getHolder(call) }
    : call;
  const update = await applyAccept(acceptableCall, actor, directory, now);
  if (update.call.status === 'with_patient') return update;
  return { ...update, call: setStatus(update.call, 'with_patient', actor.staff.id, now) };
}

/** `alertedAt` is the time of the declined alert, because a device may send this much later. */
export async function applyDecline(
  call: Call,
  { staff, alertedAt }: { staff: Staff; alertedAt: Date },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  if (!isCallWaiting(call) || isAlertSuperseded(call, staff.id, alertedAt)) return { call };
  const declinedCall = {
    ...stopRinging(call, staff.id),
    declinedStaffIds: union(call.declinedStaffIds, [staff.id]),
  };
  if (call.holderStaffId === staff.id) return declineHandOver(declinedCall, directory, now);
  if (listRoundDeclinerIds(call).includes(staff.id)) return { call: declinedCall };
  return skipDeclinedSteps(addEvent(declinedCall, 'declined', staff, now), directory, now);
}

interface StatusChange {
  staff: Staff;
  status: CallStatus;
  seenRequestCount: number;
}

export function applyStatusChange(
  call: Call,
  { staff, status, seenRequestCount }: StatusChange,
  now: Date,
): Call {
  if (call.status === status && call.statusActorId === staff.id) return call;
  requireOpenCall(call);
  if (!isCallOpen({ status })) requireRequestsSeen(call, seenRequestCount);
  if (!canTransition('server', call.status, status) || !canChangeStatus(call, staff, status)) {
    throw new RequestError(
      'call_changed',
      `Staff member ${staff.id} cannot move call ${call.id} from ${call.status} to ${status}`,
    );
  }
  return setStatus(call, status, staff.id, now);
}

/** A null `colleagueId` returns the call to the pool. */
export async function applyHandOver(
  call: Call,
  { staff, colleagueId }: { staff: Staff; colleagueId: string | null },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  requireOpenCall(call);
  if (call.holderStaffId !== staff.id) {
    const hasLeftCall = isCallWaiting(call) && listRoundDeclinerIds(call).includes(staff.id);
    const isRepeated = hasLeftCall && call.holderStaffId === colleagueId;
    if (isRepeated) return { call };
    throw new RequestError('call_changed', `Staff member ${staff.id} does not hold ${call.id}`);
  }
  if (colleagueId === null) {
    return isCallWaiting(call)
      ? declineHandOver(stopRinging(call, staff.id), directory, now)
      : returnToPool(call, 'returned_to_pool', directory, now);
  }
  return handOverToColleague(call, { sender: staff, colleagueId }, directory, now);
}

/** "Send to…": a hand-over of a waiting call by someone who has not accepted it. */
export async function applyOffer(
  call: Call,
  { staff, colleagueId }: { staff: Staff; colleagueId: string },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  requireOpenCall(call);
  if (call.holderStaffId === colleagueId) return { call };
  if (!isCallWaiting(call)) throw createAlreadyAcceptedError(call);
  return handOverToColleague(call, { sender: staff, colleagueId }, directory, now);
}
