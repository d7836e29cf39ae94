import { HELP_LEVELS, type HelpLevel, type HelpRequest } from '../model/helpRequest';
import type { Staff } from '../model/staff';
import { excludeStaff, listTargetRecipients, type StaffDirectory } from './staffDirectory';

function listLevelRecipients(directory: StaffDirectory, level: HelpLevel): Promise<Staff[]> {
  switch (level) {
    case 'need_help':
      return directory.listDepartmentStaffOnShift();
    case 'doctor_urgent':
      return listTargetRecipients(directory, ['role:doctor', 'on_call_doctor']);
    case 'critical_all':
      return listTargetRecipients(directory, ['whole_hospital']);
  }
}

/** Widens the audience one level at a time until it holds someone other than the sender. */
export async function planHelpAlert(
  request: Pick<HelpRequest, 'level' | 'fromStaffId'>,
  directory: StaffDirectory,
): Promise<{ recipients: Staff[]; loud: boolean }> {
  const colleagues = excludeStaff(directory, request.fromStaffId);
  for (const level of HELP_LEVELS.slice(HELP_LEVELS.indexOf(request.level))) {
    const recipients = await listLevelRecipients(colleagues, level);
    if (recipients.length > 0) return { recipients, loud: level !== 'need_help' };
  }
  return { recipients: [], loud: true };
}
