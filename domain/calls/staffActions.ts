import { RequestError } from '../errors';
import type { Call, CallStatus } from '../model/call';
import type { AlertSettings } from '../model/hospital';
import type { Staff } from '../model/staff';
import { createArrivalTimer } from './arrival';
import { addEvent, setStatus, type CallUpdate } from './callUpdate';
import { handOverToColleague, returnToPool } from './handOver';
import type { StaffDirectory } from './staffDirectory';
import { canTransition, isCallOpen, isCallWaiting } from './status';

// Repeating an action that already succeeded changes nothing, so a lost response can be retried.

export function requireOpenCall(call: Call): void {
  if (!isCallOpen(call)) throw new RequestError('call_closed', `Call ${call.id} is ${call.status}`);
}

function createAlreadyAcceptedError(call: Call, name: string | null): RequestError {
  return new RequestError('already_accepted', `Call ${call.id} is already accepted`, {
    name: name ?? '',
  });
}

export function applyAccept(call: Call, staff: Staff, settings: AlertSettings, now: Date): Call {
  requireOpenCall(call);
  if (!isCallWaiting(call)) {
    if (call.holderStaffId === staff.id) return call;
    throw createAlreadyAcceptedError(call, call.holderName);
  }
  return {
    ...addEvent(setStatus(call, 'accepted', staff.id, now), 'accepted', staff, now),
    receivedAt: call.receivedAt ?? now,
    holderStaffId: staff.id,
    holderName: staff.displayName,
    urgentPending: false,
    arrivalTimer: createArrivalTimer(call, settings, now),
  };
}

/** A held call keeps its holder. A call without one is accepted along with its urgent alert. */
export function applyUrgentAccept(
  call: Call,
  staff: Staff,
  settings: AlertSettings,
  now: Date,
): Call {
  requireOpenCall(call);
  if (isCallWaiting(call)) return applyAccept(call, staff, settings, now);
  if (!call.urgentPending) {
    const acceptance = call.events.findLast(
      (event) => event.kind === 'urgent_accepted' || event.kind === 'accepted',
    );
    if (acceptance?.staffId === staff.id) return call;
    throw createAlreadyAcceptedError(call, acceptance?.staffName ?? call.holderName);
  }
  const urgentTimer = createArrivalTimer(call, settings, now);
  const keepsTimer = call.arrivalTimer !== null && call.arrivalTimer.dueAt < urgentTimer.dueAt;
  return {
    ...addEvent(call, 'urgent_accepted', staff, now),
    urgentPending: false,
    arrivalTimer:
      call.arrivalTimer && keepsTimer
        ? { ...call.arrivalTimer, durationSeconds: urgentTimer.durationSeconds }
        : urgentTimer,
  };
}

function canChangeStatus(call: Call, staff: Staff, status: CallStatus): boolean {
  if (status === 'cancelled' || call.holderStaffId === staff.id) return true;
  // A forgotten Resolve must not block the bed.
  return call.status === 'with_patient' && staff.departmentIds.includes(call.departmentId);
}

export function applyStatusChange(call: Call, staff: Staff, status: CallStatus, now: Date): Call {
  if (call.status === status && call.statusActorId === staff.id) return call;
  requireOpenCall(call);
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
    const isRepeated =
      isCallWaiting(call) && call.statusActorId === staff.id && call.holderStaffId === colleagueId;
    if (isRepeated) return { call };
    throw new RequestError('call_changed', `Staff member ${staff.id} does not hold ${call.id}`);
  }
  if (colleagueId === null) return returnToPool(call, 'returned_to_pool', directory, now);
  const colleague = await directory.findStaff(colleagueId);
  const isReachable = colleague !== undefined && (await directory.hasOnlineDevice([colleague]));
  return handOverToColleague(call, isReachable ? colleague : undefined, now);
}
