import type { Call } from '../model/call';
import type { StepSettings } from '../model/chain';
import type { Staff } from '../model/staff';
import { addEvent, type CallUpdate } from './callUpdate';
import {
  advanceToDueStep,
  getChainDueTime,
  hasLoudStep,
  hasRepeatElapsed,
  isLastStep,
} from './chainProgress';
import {
  listFallbackRecipients,
  listTargetRecipients,
  mergeStaff,
  type StaffDirectory,
} from './staffDirectory';

/** The recipients of the steps from `firstStepIndex` to the call's current step. */
function listStepRecipients(call: Call, directory: StaffDirectory, firstStepIndex: number) {
  const steps = call.chain.slice(firstStepIndex, call.escalationStep + 1);
  const targets = steps.flatMap((step) => step.targets);
  return listTargetRecipients(directory, targets);
}

/** Brings later steps forward until the alert can reach someone who is on shift and online. */
async function skipUnreachableSteps(
  call: Call,
  directory: StaffDirectory,
  firstStepIndex: number,
  now: Date,
): Promise<Call> {
  if (isLastStep(call)) return call;
  const recipients = await listStepRecipients(call, directory, firstStepIndex);
  const recipientsOnShift = recipients.filter((member) => member.onShift);
  if (recipientsOnShift.length > 0 && (await directory.hasOnlineDevice(recipientsOnShift))) {
    return call;
  }
  const advancedCall = { ...call, escalationStep: call.escalationStep + 1, stepStartedAt: now };
  return skipUnreachableSteps(advancedCall, directory, firstStepIndex, now);
}

async function listAlertRecipients(
  call: Call,
  directory: StaffDirectory,
  firstStepIndex: number,
): Promise<Staff[]> {
  let recipients = await listStepRecipients(call, directory, firstStepIndex);
  // A last step that reaches nobody has only its repeat to advance to.
  if (recipients.length === 0) recipients = await listStepRecipients(call, directory, 0);
  const isDepartmentStaffed = (await directory.listDepartmentStaffOnShift()).length > 0;
  if (recipients.length === 0 || !isDepartmentStaffed) {
    recipients = mergeStaff(recipients, await listFallbackRecipients(directory));
  }
  const holder = call.holderStaffId ? await directory.findStaff(call.holderStaffId) : undefined;
  return mergeStaff(recipients, holder ? [holder] : []);
}

/** One alert for the steps from `firstStepIndex` to the last one that is due. */
async function alertSteps(
  previousCall: Call,
  directory: StaffDirectory,
  firstStepIndex: number,
  now: Date,
): Promise<CallUpdate> {
  const dueCall = advanceToDueStep(previousCall, now);
  const call = await skipUnreachableSteps(dueCall, directory, firstStepIndex, now);
  const hasEscalated = call.escalationStep > previousCall.escalationStep;
  return {
    call: {
      ...(hasEscalated ? addEvent(call, 'escalated', null, now) : call),
      chainDueAt: getChainDueTime(call, now),
    },
    alert: {
      kind: 'call',
      loud: hasLoudStep(call, firstStepIndex),
      recipients: await listAlertRecipients(call, directory, firstStepIndex),
    },
  };
}

/** Alerts the recipients of every step so far. */
export function alertAllSteps(call: Call, directory: StaffDirectory, now: Date) {
  return alertSteps(call, directory, 0, now);
}

export function startChain(
  call: Call,
  chain: StepSettings[],
  directory: StaffDirectory,
  now: Date,
) {
  return alertAllSteps({ ...call, chain, escalationStep: 0, stepStartedAt: now }, directory, now);
}

/** Merges all that is due into one alert, so that an outage ends with one alert per recipient. */
export function continueChain(call: Call, directory: StaffDirectory, now: Date) {
  const dueCall = advanceToDueStep(call, now);
  const isRepeatDue =
    dueCall.escalationStep === call.escalationStep || hasRepeatElapsed(dueCall, now);
  return alertSteps(call, directory, isRepeatDue ? 0 : call.escalationStep + 1, now);
}
