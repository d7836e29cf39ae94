import { RequestError } from '../errors';
import type { Call, CallEventKind } from '../model/call';
import type { Staff } from '../model/staff';
import { addEvent, setStatus, type CallActor, type CallUpdate } from './callUpdate';
import { alertAllSteps } from './chainAlerts';
import { getChainDueTime } from './chainProgress';
import { excludeStaff, type StaffDirectory } from './staffDirectory';
import { isCallUrgent, isCallWaiting, needsAcceptance } from './status';

type PoolReason = Extract<CallEventKind, 'returned_to_pool' | 'arrival_timed_out' | 'released'>;

function getHolder({ holderStaffId, holderName }: Call): CallActor | null {
  return holderStaffId === null ? null : { id: holderStaffId, displayName: holderName ?? '' };
}

/** Restarts the current step's timer, unless the chain is running and would be delayed by that. */
function removeHolder(call: Call, actorId: string | null, now: Date): Call {
  const waitingCall: Call = {
    ...(isCallWaiting(call) ? call : setStatus(call, 'received', actorId, now)),
    holderStaffId: null,
    holderName: null,
    acceptedAt: null,
    comingAt: null,
    arrivedAt: null,
  };
  if (needsAcceptance(call)) return waitingCall;
  const restartedCall = { ...waitingCall, stepStartedAt: now };
  return { ...restartedCall, chainDueAt: getChainDueTime(restartedCall, now) };
}

/** Alerts the recipients of every step so far, except the holder who leaves the call. */
export function returnToPool(
  call: Call,
  reason: PoolReason,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const actorId = reason === 'returned_to_pool' ? call.holderStaffId : null;
  const waitingCall = addEvent(removeHolder(call, actorId, now), reason, getHolder(call), now);
  return alertAllSteps(waitingCall, excludeStaff(directory, call.holderStaffId), now);
}

/** The colleague is shown as holder, but the chain runs and anyone may accept until they do. */
export function handOverToColleague(
  call: Call,
  colleague: Staff | undefined,
  now: Date,
): CallUpdate {
  if (!colleague?.onShift || colleague.id === call.holderStaffId) {
    throw new RequestError(
      'colleague_unavailable',
      `Call ${call.id} can only be handed over to another reachable staff member on shift`,
    );
  }
  const waitingCall = removeHolder(call, call.holderStaffId, now);
  return {
    call: {
      ...addEvent(waitingCall, 'handed_over', getHolder(call), now, colleague.displayName),
      holderStaffId: colleague.id,
      holderName: colleague.displayName,
    },
    alert: { kind: 'hand_over', loud: isCallUrgent(call), recipients: [colleague] },
  };
}
