import { RequestError } from '../errors';
import { URGENT_COOLDOWN_SECONDS } from '../limits';
import type { Call } from '../model/call';
import type { StepSettings } from '../model/chain';
import { addEvent, setStatus, type CallUpdate } from './callUpdate';
import { alertAllSteps, startChain } from './chainAlerts';
import { requireOpenCall } from './staffActions';
import type { StaffDirectory } from './staffDirectory';
import { canTransition, isCallUrgent, isCallWaiting, needsAcceptance } from './status';

/** Turns an open regular call into an emergency, keeping its holder and its elapsed time. */
export function applyUpgrade(
  call: Call,
  emergencyChain: StepSettings[],
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const upgradedCall: Call = {
    ...addEvent(call, 'upgraded', null, now),
    type: 'emergency',
    urgentPending: !isCallWaiting(call),
  };
  return startChain(upgradedCall, emergencyChain, directory, now);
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
  requireOpenCall(call);
  requireCooldownElapsed(call, now);
  const urgentCall: Call = {
    ...addEvent(call, 'felt_worse', null, now),
    type: 'urgent_worse',
    urgentPending: true,
    lastUrgentAt: now,
  };
  // Restarting a running emergency chain would postpone its wider steps.
  const isEmergencyChainRunning = isCallUrgent(call) && needsAcceptance(call);
  return isEmergencyChainRunning
    ? alertAllSteps(urgentCall, directory, now)
    : startChain(urgentCall, emergencyChain, directory, now);
}

export function applyPatientCancel(call: Call, now: Date): Call {
  if (call.status === 'cancelled') return call;
  requireOpenCall(call);
  if (!canTransition('patient', call.status, 'cancelled')) {
    throw new RequestError('call_changed', `Call ${call.id} is ${call.status}`);
  }
  return setStatus(call, 'cancelled', call.patientSessionId, now);
}
