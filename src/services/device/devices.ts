import { deviceSchema, type Device } from '../../../domain/model/device';
import { buildBedsideDeviceQuery } from '../bedside/bedsideDevices';
import { fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { DocumentRef, QuerySpec } from '../firebase/types';
import { getServerTime } from '../serverClock';

export function buildDeviceRef(hospitalId: string, deviceId: string): DocumentRef<Device> {
  return { path: getHospitalPath(hospitalId, 'devices', deviceId), schema: deviceSchema };
}

export function buildDeviceQuery(hospitalId: string): QuerySpec<Device> {
  return { path: getHospitalPath(hospitalId, 'devices'), schema: deviceSchema };
}

/** One read, because a listener would receive the heartbeats of every device in the hospital. */
export async function fetchDevices(hospitalId: string) {
  const [devices, bedsideDevices] = await Promise.all([
    fetchQuery(buildDeviceQuery(hospitalId)),
    fetchQuery(buildBedsideDeviceQuery(hospitalId)),
  ]);
  return { devices, bedsideDevices, readAt: getServerTime() };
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

export function buildSharedPostQuery(hospitalId: string): QuerySpec<Device> {
  return { ...buildDeviceQuery(hospitalId), where: [['sharedPost', '==', true]] };
}

/** `departmentIds` must not be empty. */
export function buildDepartmentPostQuery(
  hospitalId: string,
  departmentIds: string[],
): QuerySpec<Device> {
  return {
    ...buildDeviceQuery(hospitalId),
    where: [
      ['sharedPost', '==', true],
      ['departmentIds', 'array-contains-any', departmentIds],
    ],
    limit: 1,
  };
}

/** One read, because a listener would be billed for each of the post's heartbeats. */
export async function hasSharedPost(hospitalId: string, departmentIds: string[]): Promise<boolean> {
  if (departmentIds.length === 0) return false;
  return (await fetchQuery(buildDepartmentPostQuery(hospitalId, departmentIds))).length > 0;
}

export async function revokeDevice(deviceId: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'revokeDevice', { deviceId });
}
