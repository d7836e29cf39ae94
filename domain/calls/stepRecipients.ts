import { findAssignedStaff } from '../careTeams/assignments';
import { isOnBreak } from '../careTeams/breaks';
import { isAtCriticalRequest } from '../help/helpState';
import type { Call } from '../model/call';
import type { ChainTarget } from '../model/chain';
import type { Staff } from '../model/staff';
import { listRoundDeclinerIds } from './rounds';
import { listTargetRecipients, mergeStaff, type StaffDirectory } from './staffDirectory';
import { isCallUrgent } from './status';

/** Whether one of `staffOnShift` is online, and neither on a break nor at a Critical request. */
export async function isAnyoneAvailable(
  directory: StaffDirectory,
  staffOnShift: Staff[],
): Promise<boolean> {
  const workingStaff = staffOnShift.filter((member) => !isOnBreak(member, directory.now));
  if (workingStaff.length === 0) return false;
  // The directory keeps the devices, so the usual case waits for one round of reads.
  const [criticalRequests] = await Promise.all([
    directory.listCriticalRequests(),
    directory.hasOnlinePersonalDevice(workingStaff),
  ]);
  return directory.hasOnlinePersonalDevice(
    workingStaff.filter(({ id }) => !isAtCriticalRequest(criticalRequests, id)),
  );
}

async function findAvailableAssignee(call: Call, directory: StaffDirectory) {
  const assignee = findAssignedStaff(await directory.listDepartmentStaffOnShift(), call);
  const declinerIds = [...call.declinedStaffIds, ...listRoundDeclinerIds(call)];
  if (assignee === undefined || declinerIds.includes(assignee.id)) return undefined;
  return (await isAnyoneAvailable(directory, [assignee])) ? assignee : undefined;
}

/** Without an available assignee, `assigned_nurse` stays a target and matches the department's nurses. */
async function resolveTargets(call: Call, directory: StaffDirectory, targets: ChainTarget[]) {
  const assignee = targets.includes('assigned_nurse')
    ? await findAvailableAssignee(call, directory)
    : undefined;
  if (assignee === undefined) return listTargetRecipients(directory, targets);
  const otherTargets = targets.filter((target) => target !== 'assigned_nurse');
  return mergeStaff([assignee], await listTargetRecipients(directory, otherTargets));
}

/** Whether any step reaches the phone of someone on shift who has no break and has not declined. */
async function canSpareBreaks(call: Call, directory: StaffDirectory): Promise<boolean> {
  const declinerIds = listRoundDeclinerIds(call);
  for (const { targets } of call.chain) {
    const candidates = (await resolveTargets(call, directory, targets)).filter(
      (member) =>
        member.onShift && !isOnBreak(member, directory.now) && !declinerIds.includes(member.id),
    );
    if (await directory.hasOnlinePersonalDevice(candidates)) return true;
  }
  return false;
}

/**
 * The recipients of the steps from `firstStepIndex` to the call's current step. An emergency
 * ignores assignments and breaks.
 */
export async function listStepRecipients(
  call: Call,
  directory: StaffDirectory,
  firstStepIndex: number,
): Promise<Staff[]> {
  const steps = call.chain.slice(firstStepIndex, call.escalationStep + 1);
  const targets = steps.flatMap((step) => step.targets);
  if (isCallUrgent(call)) return listTargetRecipients(directory, targets);

  const recipients = await resolveTargets(call, directory, targets);
  const workingRecipients = recipients.filter((member) => !isOnBreak(member, directory.now));
  if (workingRecipients.length === recipients.length) return recipients;
  return (await canSpareBreaks(call, directory)) ? workingRecipients : recipients;
}
