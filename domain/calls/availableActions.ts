import type { Call, CallStatus } from '../model/call';
import type { Staff } from '../model/staff';
import { canTransition, isCallOpen, isCallWaiting } from './status';

export type ProgressAction = 'accept' | 'coming' | 'with_patient' | 'resolved';

type CallState = Pick<Call, 'status' | 'holderStaffId'>;

/** At a shared post, where `staffId` is null, the holder may be whoever enters the next PIN. */
function mayBeHolder(call: CallState, staffId: string | null): boolean {
  return (
    !isCallWaiting(call) && isCallOpen(call) && (staffId === null || call.holderStaffId === staffId)
  );
}

/** The actions that move a call forward, the expected one first. */
export function getProgressActions(call: CallState, staffId: string | null): ProgressAction[] {
  if (isCallWaiting(call)) return ['accept'];
  // Anyone may resolve a call whose nurse has arrived, so a forgotten one never blocks a bed.
  if (call.status === 'with_patient') return ['resolved'];
  if (!mayBeHolder(call, staffId)) return [];
  return call.status === 'accepted' ? ['coming', 'with_patient'] : ['with_patient'];
}

export function canHandOver(call: CallState, staffId: string | null): boolean {
  const isOfferedToCaller =
    isCallWaiting(call) && staffId !== null && call.holderStaffId === staffId;
  return mayBeHolder(call, staffId) || isOfferedToCaller;
}

/** A holder can close a call without a visit, for example after answering it in chat. */
export function canResolveWithoutArrival(call: CallState, staffId: string | null): boolean {
  return mayBeHolder(call, staffId) && call.status !== 'with_patient';
}

/** Staff reach the calls and help requests of their departments, and those that alerted them. */
export function canAccessRequest(
  staff: Staff,
  { departmentId, alertedStaffIds }: { departmentId: string | null; alertedStaffIds: string[] },
): boolean {
  return (
    staff.departmentIds.some((id) => id === departmentId) || alertedStaffIds.includes(staff.id)
  );
}

export function canChangeStatus(call: Call, staff: Staff, status: CallStatus): boolean {
  if (status === 'cancelled' || call.holderStaffId === staff.id) return true;
  // A forgotten Resolve must not block the bed.
  return call.status === 'with_patient' && staff.departmentIds.includes(call.departmentId);
}

export function canCancel(call: CallState): boolean {
  return canTransition('server', call.status, 'cancelled');
}
