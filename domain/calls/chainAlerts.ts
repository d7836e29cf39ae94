import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { partition } from 'es-toolkit';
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
import { acceptsBroadcast } from './recipients';
import { getRoundStartTime, listRoundDeclinerIds } from './rounds';
import {
  canReachStaffOnShift,
  listFallbackRecipients,
  mergeStaff,
  omitStaff,
  type StaffDirectory,
} from './staffDirectory';
import { listStepRecipients } from './stepRecipients';

/** After this long without an answer, repeats spare the people who are off shift. */
const LONG_WAIT_SECONDS = 60 * 60;
const LONG_WAIT_FULL_REPEAT_SECONDS = 15 * 60;
/** Bounds the document's size when a step alerts the whole hospital. */
const MAX_EVENT_RECIPIENT_IDS = 30;

function startNextStep(call: Call, now: Date): Call {
  return { ...call, escalationStep: call.escalationStep + 1, stepStartedAt: now };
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
  if (await canReachStaffOnShift(directory, recipients)) return call;
  return skipUnreachableSteps(startNextStep(call, now), directory, firstStepIndex, now);
}

async function listAlertRecipients(
  call: Call,
  fullDirectory: StaffDirectory,
  firstStepIndex: number,
): Promise<Staff[]> {
  const hasOptedOut = (member: Staff) =>
    !acceptsBroadcast(member) || (!member.onShift && call.declinedStaffIds.includes(member.id));
  const directory = omitStaff(fullDirectory, hasOptedOut);

  let recipients = await listStepRecipients(call, directory, firstStepIndex);
  // A last step that reaches nobody has only its repeat to advance to.
  if (recipients.length === 0) recipients = await listStepRecipients(call, directory, 0);
  const isDepartmentStaffed = (await directory.listDepartmentStaffOnShift()).length > 0;
  if (recipients.length === 0 || !isDepartmentStaffed) {
    recipients = mergeStaff(recipients, await listFallbackRecipients(directory));
  }
  const holderId = call.holderStaffId ?? call.previousHolder?.id;
  const holder = holderId ? await directory.findStaff(holderId) : undefined;
  return mergeStaff(recipients, holder && !hasOptedOut(holder) ? [holder] : []);
}

function addRecipientEvent(call: Call, kind: 'alerted' | 'escalated', staff: Staff[], now: Date) {
  if (kind === 'alerted' && staff.length === 0) return call;
  // Reports count the department's nurses among these ids, so the limit drops the others first.
  const recipientIds = partition(staff, (member) =>
    member.departmentIds.includes(call.departmentId),
  )
    .flat()
    .slice(0, MAX_EVENT_RECIPIENT_IDS)
    .map(({ id }) => id);
  return addEvent(call, kind, null, now, { recipientIds, recipientCount: staff.length });
}

function buildAlert(
  call: Call,
  recipients: Staff[],
  firstStepIndex: number,
  now: Date,
): CallUpdate {
  return {
    call: { ...call, chainDueAt: getChainDueTime(call, now) },
    alerts: [{ kind: 'call', loud: hasLoudStep(call, firstStepIndex), recipients }],
  };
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
  const recipients = await listAlertRecipients(call, directory, firstStepIndex);
  const kind = call.escalationStep > previousCall.escalationStep ? 'escalated' : 'alerted';
  const alertedCall = { ...addRecipientEvent(call, kind, recipients, now), lastFullAlertAt: now };
  return buildAlert(alertedCall, recipients, firstStepIndex, now);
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

async function isFullRepeatDue(call: Call, directory: StaffDirectory, staff: Staff[], now: Date) {
  if (differenceInSeconds(now, getRoundStartTime(call)) <= LONG_WAIT_SECONDS) return true;
  const silentSeconds = differenceInSeconds(now, call.lastFullAlertAt ?? call.createdAt);
  return (
    silentSeconds >= LONG_WAIT_FULL_REPEAT_SECONDS &&
    !(await canReachStaffOnShift(directory, staff))
  );
}

/** The timeline gains only those whom the call alerts for the first time. */
async function repeatSteps(previousCall: Call, directory: StaffDirectory, now: Date) {
  const staff = await listAlertRecipients(previousCall, directory, 0);
  const isFullRepeat = await isFullRepeatDue(previousCall, directory, staff, now);
  const recipients = staff.filter((member) => isFullRepeat || member.onShift);
  const newRecipients = recipients.filter(({ id }) => !previousCall.alertedStaffIds.includes(id));
  const call = addRecipientEvent(previousCall, 'alerted', newRecipients, now);
  return buildAlert(isFullRepeat ? { ...call, lastFullAlertAt: now } : call, recipients, 0, now);
}

/** Merges all that is due into one alert, so that an outage ends with one alert per recipient. */
export async function continueChain(
  call: Call,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const dueCall = advanceToDueStep(call, now);
  if (dueCall.escalationStep > call.escalationStep) {
    const firstStepIndex = hasRepeatElapsed(dueCall, now) ? 0 : call.escalationStep + 1;
    return alertSteps(call, directory, firstStepIndex, now);
  }
  const { escalationStep } = await skipUnreachableSteps(call, directory, 0, now);
  return escalationStep === call.escalationStep
    ? repeatSteps(call, directory, now)
    : alertAllSteps(call, directory, now);
}

function hasDeclined(call: Call, { id }: Staff): boolean {
  return listRoundDeclinerIds(call).includes(id);
}

function omitDecliners(call: Call, directory: StaffDirectory): StaffDirectory {
  return omitStaff(directory, (member) => hasDeclined(call, member));
}

/** Whether the call rings for someone whom its steps still target and can reach. */
async function isAwaitingAnswer(call: Call, directory: StaffDirectory): Promise<boolean> {
  const recipients = await listStepRecipients(call, omitDecliners(call, directory), 0);
  const ringingStaff = recipients.filter(({ id }) => call.ringingStaffIds.includes(id));
  return canReachStaffOnShift(directory, ringingStaff);
}

/** Alerts those who take the place of recipients who have left, without waiting for the next timer. */
export async function alertSubstitutes(
  previousCall: Call,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  if (await isAwaitingAnswer(previousCall, directory)) return { call: previousCall };
  const call = await skipUnreachableSteps(
    previousCall,
    omitDecliners(previousCall, directory),
    0,
    now,
  );
  const recipients = (await listAlertRecipients(call, directory, 0)).filter(
    (member) => !call.ringingStaffIds.includes(member.id) && !hasDeclined(call, member),
  );
  if (recipients.length === 0) return { call: previousCall };
  const kind = call.escalationStep > previousCall.escalationStep ? 'escalated' : 'alerted';
  return buildAlert(addRecipientEvent(call, kind, recipients, now), recipients, 0, now);
}

/** Once everyone alerted so far has declined, starts the next step that reaches someone else. */
export async function skipDeclinedSteps(
  declinedCall: Call,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  if (isLastStep(declinedCall)) return alertSubstitutes(declinedCall, directory, now);
  if (await isAwaitingAnswer(declinedCall, directory)) return { call: declinedCall };

  const nextCall = startNextStep(declinedCall, now);
  const call = await skipUnreachableSteps(nextCall, omitDecliners(nextCall, directory), 0, now);
  // Those who declined still staff the department, so their declines wake nobody who is off shift.
  const staff = await listAlertRecipients(call, directory, 0);
  const recipients = staff.filter((member) => !hasDeclined(call, member));
  return buildAlert(addRecipientEvent(call, 'escalated', recipients, now), recipients, 0, now);
}
