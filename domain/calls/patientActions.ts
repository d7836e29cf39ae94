import { union } from 'es-toolkit';
import { RequestError } from '../errors';
import { URGENT_COOLDOWN_SECONDS } from '../limits';
import type { AddedReason, Call } from '../model/call';
import { getHolder } from '../model/callEvent';
import type { ChainType, StepSettings } from '../model/chain';
import { listReasons } from './callCards';
import { addFirstStepTargets } from './callChain';
import { addEvent, addNotice, reconcileTimers, setStatus, type CallUpdate } from './callUpdate';
import { alertAllSteps, startChain } from './chainAlerts';
import { removeHolder } from './handOver';
import { requireOpenCall, requireRequestsSeen } from './staffActions';
import type { StaffDirectory } from './staffDirectory';
import { canTransition, isCallUrgent, isCallWaiting } from './status';

/** Bounds the document's size. The chat keeps every text. */
const MAX_ADDED_REASONS = 20;

function isEmergencyChainRunning(call: Call): boolean {
  return isCallUrgent(call) && isCallWaiting(call);
}

export function needsUrgentAlert(call: Call, requestType: ChainType): boolean {
  return requestType === 'emergency' && !isEmergencyChainRunning(call);
}

/** Runs the emergency chain. A held call waits again, because it needs a new arrival. */
function raiseUrgentAlert(
  call: Call,
  kind: 'upgraded' | 'felt_worse',
  emergencyChain: StepSettings[],
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const waitingCall = isCallWaiting(call)
    ? call
    : { ...removeHolder(call, null, now), previousHolder: getHolder(call) };
  const urgentCall: Call = {
    ...addEvent(waitingCall, kind, null, now),
    type: kind === 'upgraded' ? 'emergency' : 'urgent_worse',
    requestCount: call.requestCount + 1,
  };
  // Restarting a running emergency chain would postpone its wider steps.
  return isEmergencyChainRunning(call)
    ? alertAllSteps(urgentCall, directory, now)
    : startChain(urgentCall, emergencyChain, directory, now);
}

/** False for a reason that this phone has already sent, and for a request without one. */
export function isNewReason(ownCall: Call, { reasonKey, text }: AddedReason): boolean {
  if (reasonKey === null && text === null) return false;
  return !listReasons(ownCall).some((sent) => sent.reasonKey === reasonKey && sent.text === text);
}

export function addReason(ownCall: Call, reason: AddedReason): Call {
  return {
    ...ownCall,
    addedReasons: [...ownCall.addedReasons, reason].slice(-MAX_ADDED_REASONS),
    patientMessageCount: ownCall.patientMessageCount + (reason.messageId === null ? 0 : 1),
  };
}

/** Adds a phone's request to the open group. `chain` is the one for the request's `type`. */
export async function applyJoin(
  groupCall: Call,
  { ownCall, type, chain }: { ownCall: Call; type: ChainType; chain: StepSettings[] },
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const call = { ...groupCall, groupCallIds: union(groupCall.groupCallIds, [ownCall.id]) };
  if (needsUrgentAlert(call, type)) {
    return { ...(await raiseUrgentAlert(call, 'upgraded', chain, directory, now)), ownCall };
  }
  const joinedCall = {
    ...addEvent(call, 'called_again', null, now),
    // Pain after water must reach the nurse, although water went to another role.
    chain: isCallUrgent(call)
      ? call.chain
      : addFirstStepTargets(call.chain, chain[0]?.targets ?? []),
    requestCount: call.requestCount + 1,
  };
  const update = isCallWaiting(call)
    ? await alertAllSteps(joinedCall, directory, now)
    : await addNotice({ call: joinedCall }, 'called_again', call.holderStaffId, directory);
  return { ...update, ownCall };
}

function requireCooldownElapsed({ id, lastUrgentAt }: Call, now: Date): void {
  if (lastUrgentAt === null) return;
  const elapsedSeconds = (now.getTime() - lastUrgentAt.getTime()) / 1000;
  const seconds = Math.ceil(URGENT_COOLDOWN_SECONDS - elapsedSeconds);
  if (seconds > 0) {
    throw new RequestError('urgent_cooldown', `Call ${id} is in cooldown for ${seconds} s`, {
      seconds,
    });
  }
}

export async function applyFeelingWorse(
  call: Call,
  emergencyChain: StepSettings[],
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  requireCooldownElapsed(call, now);
  const urgentCall = { ...call, lastUrgentAt: now };
  return raiseUrgentAlert(urgentCall, 'felt_worse', emergencyChain, directory, now);
}

/** Cancels one phone's call. The other `openCalls` of its group carry on at the same priority. */
export function applyPatientCancel(
  { call, ownCall, openCalls }: { call: Call; ownCall: Call; openCalls: Call[] },
  seenRequestCount: number,
  now: Date,
): CallUpdate {
  if (ownCall.status === 'cancelled') return { call };
  requireOpenCall(ownCall);
  requireRequestsSeen(call, seenRequestCount);
  if (!canTransition('patient', call.status, 'cancelled')) {
    throw new RequestError('call_changed', `Call ${ownCall.id} is ${call.status}`);
  }
  const cancelledCall = setStatus(ownCall, 'cancelled', ownCall.patientSessionId, now);
  if (openCalls.every(({ id }) => id === ownCall.id)) return { call: cancelledCall };
  return {
    call: addEvent(call, 'caller_cancelled', null, now),
    ownCall: reconcileTimers(cancelledCall),
  };
}
