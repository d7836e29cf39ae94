import { memoize, once } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { StaffDirectory } from '../../../domain/calls/staffDirectory';
import { UNCLOSED_HELP_STATUSES } from '../../../domain/help/helpState';
import { isDeviceOnline, type Device } from '../../../domain/model/device';
import type { Staff } from '../../../domain/model/staff';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import {
  parseValidDocuments,
  readValidDocuments,
  type HospitalCollections,
} from '../core/collections';
import { readActiveStaff } from '../core/staffLookup';

export async function readPersonalDevices(
  { devices }: HospitalCollections,
  staff: Pick<Staff, 'pushTokens'>[],
): Promise<Device[]> {
  const references = staff.flatMap((member) => member.pushTokens.map((id) => devices.doc(id)));
  if (references.length === 0) return [];
  const snapshots = (await devices.firestore.getAll(...references)) as DocumentSnapshot<Device>[];
  return parseValidDocuments(snapshots);
}

/** Runs each query at most once, and only when a decision needs it. */
export function createStaffDirectory(
  collections: HospitalCollections,
  departmentId: string,
  now: Date,
): StaffDirectory {
  const activeStaff = collections.staff.where('status', '==', 'active');
  const departmentStaff = activeStaff.where('departmentIds', 'array-contains', departmentId);
  const onCallDoctors = activeStaff.where('roleIds', 'array-contains', 'on_call_doctor');
  const listBoards = once(() =>
    readValidDocuments(collections.devices.where('departmentIds', 'array-contains', departmentId)),
  );
  const isAnyOnline = (devices: Device[]) => devices.some((device) => isDeviceOnline(device, now));
  // One decision asks about the same people several times.
  const hasOnlinePersonalDevice = memoize(
    async (staff: Staff[]) => isAnyOnline(await readPersonalDevices(collections, staff)),
    { getCacheKey: (staff) => staff.map(({ id }) => id).join() },
  );

  return {
    departmentId,
    now,
    listDepartmentStaffOnShift: once(async () => {
      const staffOnShift = await readValidDocuments(departmentStaff.where('onShift', '==', true));
      return staffOnShift.filter((member) => isOnShiftIn(member, departmentId));
    }),
    listOnCallDoctorsOnShift: once(() =>
      readValidDocuments(onCallDoctors.where('onShift', '==', true)),
    ),
    listDepartmentStaff: once(() => readValidDocuments(departmentStaff)),
    listHospitalStaff: once(() => readValidDocuments(activeStaff)),
    findStaff: async (staffId) => (await readActiveStaff(collections, [staffId]))[0],
    hasOnlineDevice: async (staff) =>
      (await hasOnlinePersonalDevice(staff)) || isAnyOnline(await listBoards()),
    hasOnlinePersonalDevice,
    listCriticalRequests: once(() =>
      readValidDocuments(
        collections.helpRequests
          .where('level', '==', 'critical_all')
          .where('status', 'in', UNCLOSED_HELP_STATUSES),
      ),
    ),
  };
}
