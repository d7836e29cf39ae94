import { uniqBy } from 'es-toolkit';
import type { ChainTarget } from '../model/chain';
import type { HelpRequest } from '../model/helpRequest';
import type { Staff } from '../model/staff';
import { acceptsBroadcast, selectRecipients } from './recipients';

/**
 * A hospital's active staff, seen from one department. The narrow lists keep the reads of an alert
 * proportional to its recipients.
 */
export interface StaffDirectory {
  departmentId: string;
  /** The time at which breaks and heartbeats are evaluated. */
  now: Date;
  listDepartmentStaffOnShift(): Promise<Staff[]>;
  listOnCallDoctorsOnShift(): Promise<Staff[]>;
  listDepartmentStaff(): Promise<Staff[]>;
  listHospitalStaff(): Promise<Staff[]>;
  findStaff(staffId: string): Promise<Staff | undefined>;
  /** The department's board counts as a device. */
  hasOnlineDevice(staff: Staff[]): Promise<boolean>;
  /** A board does not count, because it cannot stand in for a particular person. */
  hasOnlinePersonalDevice(staff: Staff[]): Promise<boolean>;
  /** The hospital's Critical requests that are not closed. */
  listCriticalRequests(): Promise<HelpRequest[]>;
}

export function mergeStaff(...lists: Staff[][]): Staff[] {
  return uniqBy(lists.flat(), (member) => member.id);
}

/** The same directory, whose lists omit the people for whom `isExcluded` is true. */
export function omitStaff(
  directory: StaffDirectory,
  isExcluded: (member: Staff) => boolean,
): StaffDirectory {
  const excludeFromList = (list: () => Promise<Staff[]>) => async () =>
    (await list()).filter((member) => !isExcluded(member));
  return {
    ...directory,
    listDepartmentStaffOnShift: excludeFromList(directory.listDepartmentStaffOnShift),
    listOnCallDoctorsOnShift: excludeFromList(directory.listOnCallDoctorsOnShift),
    listDepartmentStaff: excludeFromList(directory.listDepartmentStaff),
    listHospitalStaff: excludeFromList(directory.listHospitalStaff),
  };
}

/** The same directory without one person, such as the holder who gives up a call. */
export function excludeStaff(directory: StaffDirectory, staffId: string | null): StaffDirectory {
  return omitStaff(directory, ({ id }) => id === staffId);
}

export async function canReachStaffOnShift(
  directory: StaffDirectory,
  staff: Staff[],
): Promise<boolean> {
  const staffOnShift = staff.filter((member) => member.onShift);
  return staffOnShift.length > 0 && directory.hasOnlineDevice(staffOnShift);
}

export async function listTargetRecipients(
  directory: StaffDirectory,
  targets: ChainTarget[],
): Promise<Staff[]> {
  if (targets.includes('whole_hospital')) {
    return selectRecipients(await directory.listHospitalStaff(), targets, directory.departmentId);
  }
  const candidateLists = await Promise.all([
    directory.listDepartmentStaffOnShift(),
    targets.includes('on_call_doctor') ? directory.listOnCallDoctorsOnShift() : [],
  ]);
  return selectRecipients(mergeStaff(...candidateLists), targets, directory.departmentId);
}

/** The department's staff whether on shift or not, or else the hospital's. */
export async function listFallbackRecipients(directory: StaffDirectory): Promise<Staff[]> {
  const departmentStaff = (await directory.listDepartmentStaff()).filter(acceptsBroadcast);
  if (departmentStaff.length > 0) return departmentStaff;
  return listTargetRecipients(directory, ['whole_hospital']);
}
