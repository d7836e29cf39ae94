import { deviceSchema, type Device } from '../../../domain/model/device';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { DocumentRef, QuerySpec } from '../firebase/types';

export function buildDeviceRef(hospitalId: string, deviceId: string): DocumentRef<Device> {
  return { path: getHospitalPath(hospitalId, 'devices', deviceId), schema: deviceSchema };
}

export function buildDeviceQuery(hospitalId: string): QuerySpec<Device> {
  return { path: getHospitalPath(hospitalId, 'devices'), schema: deviceSchema };
}

/** The personal devices of the departments' staff. Null without a department. */
export function buildColleagueDeviceQuery(
  hospitalId: string,
  departmentIds: string[],
): QuerySpec<Device> | null {
  if (departmentIds.length === 0) return null;
  return {
    ...buildDeviceQuery(hospitalId),
    where: [['ownerDepartmentIds', 'array-contains-any', departmentIds]],
  };
}

export async function revokeDevice(deviceId: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'revokeDevice', { deviceId });
}
