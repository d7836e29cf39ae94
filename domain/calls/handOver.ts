import { RequestError } from '../errors';
import type { Call } from '../model/call';
import { buildHolderRemoval, getHolder, type CallActor } from '../model/callEvent';
import { addEvent, addNotice, setStatus, stopRinging, type CallUpdate } from './callUpdate';
import { alertAllSteps } from './chainAlerts';
import { getChainDueTime } from './chainProgress';
import { excludeStaff, type StaffDirectory } from './staffDirectory';
import { isCallUrgent, isCallWaiting } from './status';

type PoolReason = 'returned_to_pool' | 'hand_over_declined' | 'arrival_timed_out' | 'released';

/** Who handed the call over, while the chosen colleague has yet to accept. */
export function findHandOverSender(call: Call): CallActor | null {
  if (!isCallWaiting(call) || call.holderStaffId === null) return null;
  const event = call.events.findLast(({ kind }) => kind === 'handed_over');
  return event?.staffId ? { id: event.staffId, displayName: event.staffName ?? '' } : null;
}

/** Restarts the current step's timer, unless the chain is running and would be delayed by that. */
export function removeHolder(call: Call, actorId: string | null, now: Date): Call {
  const unheldCall = { ...call, ...buildHolderRemoval(call) };
  if (isCallWaiting(call)) return unheldCall;
  const waitingCall = { ...setStatus(unheldCall, 'received', actorId, now), stepStartedAt: now };
  return { ...waitingCall, chainDueAt: getChainDueTime(waitingCall, now) };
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

export async function declineHandOver(call: Call, directory: StaffDirectory, now: Date) {
  const update = await returnToPool(call, 'hand_over_declined', directory, now);
  return addNotice(update, 'hand_over_declined', findHandOverSender(call)?.id ?? null, directory);
}

/** The colleague is shown as holder, but the chain runs and anyone may accept until they do. */
export async function handOverToColleague(
  call: Call,
  { sender, colleagueId }: { sender: CallActor; colleagueId: string },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const colleague = colleagueId === sender.id ? undefined : await directory.findStaff(colleagueId);
  if (!colleague?.onShift || !(await directory.hasOnlineDevice([colleague]))) {
    throw new RequestError(
      'colleague_unavailable',
      `Call ${call.id} can only be handed over to another reachable staff member on shift`,
    );
  }
  const waitingCall = stopRinging(removeHolder(call, sender.id, now), sender.id);
  const details = { colleagueName: colleague.displayName };
  return {
    call: {
      ...addEvent(waitingCall, 'handed_over', sender, now, details),
      holderStaffId: colleague.id,
      holderName: colleague.displayName,
    },
    alerts: [{ kind: 'hand_over', loud: isCallUrgent(call), recipients: [colleague] }],
  };
}
