import { listTargetRecipients, mergeStaff, type StaffDirectory } from '../calls/staffDirectory';
import type { HelpLevel, HelpRequest } from '../model/helpRequest';
import type { Staff } from '../model/staff';
import { isDoctor, isHelpRequestRinging } from './helpState';

export interface HelpAlert {
  recipients: Staff[];
  loud: boolean;
}

type Audience = (directory: StaffDirectory) => Promise<Staff[]>;

const listColleagues: Audience = (directory) => directory.listDepartmentStaffOnShift();
const listDutyDoctors: Audience = (directory) =>
  listTargetRecipients(directory, ['role:doctor', 'on_call_doctor']);
const listEveryone: Audience = (directory) => listTargetRecipients(directory, ['whole_hospital']);
const listAllDoctors: Audience = async (directory) =>
  (await listEveryone(directory)).filter((member) => member.onShift && isDoctor(member));

/** Narrowest first. */
const AUDIENCES: Record<HelpLevel, Audience[]> = {
  need_help: [listColleagues, listDutyDoctors, listEveryone],
  doctor_urgent: [listDutyDoctors, listAllDoctors, listEveryone],
  critical_all: [listEveryone],
};

export function listNewRecipients(request: HelpRequest, recipients: Staff[]): Staff[] {
  return recipients.filter(({ id }) => !request.alertedStaffIds.includes(id));
}

/**
 * Adds audiences until one recipient is online. With `mustWiden`, that has to be someone who was
 * not alerted before.
 */
export async function planHelpAlert(
  request: HelpRequest,
  directory: StaffDirectory,
  { mustWiden = false } = {},
): Promise<HelpAlert> {
  let recipients: Staff[] = [];
  let loud = request.level !== 'need_help';
  for (const listAudience of AUDIENCES[request.level]) {
    const audience = await listAudience(directory);
    recipients = mergeStaff(recipients, audience).filter(({ id }) =>
      isHelpRequestRinging(request, id),
    );
    if (listAudience === listEveryone) break;
    const candidates = mustWiden ? listNewRecipients(request, recipients) : recipients;
    if (await directory.hasOnlinePersonalDevice(candidates)) break;
    loud = true;
  }
  return { recipients, loud };
}
