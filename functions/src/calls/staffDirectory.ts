import { once } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { StaffDirectory } from '../../../domain/calls/staffDirectory';
import { isDeviceOnline, type Device } from '../../../domain/model/device';
import type { Staff } from '../../../domain/model/staff';
import { readDocument, readQuery, type HospitalCollections } from '../core/collections';

export async function readPersonalDevices(
  { devices }: HospitalCollections,
  staff: Pick<Staff, 'pushTokens'>[],
): Promise<Device[]> {
  const references = staff.flatMap((member) => member.pushTokens.map((id) => devices.doc(id)));
  if (references.length === 0) return [];
  const snapshots = (await devices.firestore.getAll(...references)) as DocumentSnapshot<Device>[];
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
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
    readQuery(collections.devices.where('departmentIds', 'array-contains', departmentId)),
  );
  const isAnyOnline = (devices: Device[]) => devices.some((device) => isDeviceOnline(device, now));

  return {
    departmentId,
    listDepartmentStaffOnShift: once(() => readQuery(departmentStaff.where('onShift', '==', true))),
    listOnCallDoctorsOnShift: once(() => readQuery(onCallDoctors.where('onShift', '==', true))),
    listDepartmentStaff: once(() => readQuery(departmentStaff)),
    listHospitalStaff: once(() => readQuery(activeStaff)),
    async findStaff(staffId) {
      const staff = await readDocument(collections.staff.doc(staffId));
      return staff?.status === 'active' ? staff : undefined;
    },
    hasOnlineDevice: async (staff) =>
      isAnyOnline(await readPersonalDevices(collections, staff)) || isAnyOnline(await listBoards()),
  };
}
