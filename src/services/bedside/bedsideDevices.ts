import { bedsideDeviceSchema, type BedsideDevice } from '../../../domain/model/bedsideDevice';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { QuerySpec } from '../firebase/types';

export function buildBedsideDeviceQuery(hospitalId: string): QuerySpec<BedsideDevice> {
  return { path: getHospitalPath(hospitalId, 'bedsideDevices'), schema: bedsideDeviceSchema };
}

/** `departmentIds` must not be empty. */
export function buildDepartmentBedsideQuery(
  hospitalId: string,
  departmentIds: string[],
): QuerySpec<BedsideDevice> {
  return { ...buildBedsideDeviceQuery(hospitalId), where: [['departmentId', 'in', departmentIds]] };
}

export function buildCreatorBedsideQuery(
  hospitalId: string,
  staffId: string,
): QuerySpec<BedsideDevice> {
  return { ...buildBedsideDeviceQuery(hospitalId), where: [['createdByStaffId', '==', staffId]] };
}

export async function revokeBedsideDevice(deviceId: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'revokeBedsideDevice', { deviceId });
}
