import { chunk } from 'es-toolkit';
import { deviceSchema, type Device } from '../../../domain/model/device';
import { getHospitalPath } from '../firebase/paths';
import { subscribeToQueryUnion } from '../firebase/queryUnion';
import { sendRequest } from '../firebase/requests';
import type { DocumentRef, Observer, QuerySpec, Unsubscribe } from '../firebase/types';

const MAX_IN_FILTER_VALUES = 30;

export function buildDeviceRef(hospitalId: string, deviceId: string): DocumentRef<Device> {
  return { path: getHospitalPath(hospitalId, 'devices', deviceId), schema: deviceSchema };
}

export function buildDeviceQuery(hospitalId: string): QuerySpec<Device> {
  return { path: getHospitalPath(hospitalId, 'devices'), schema: deviceSchema };
}

/** Every heartbeat that a listener receives is a billed read, so this names the people. */
export function subscribeToStaffDevices(
  hospitalId: string,
  staffIds: string[],
  observer: Observer<Device[]>,
): Unsubscribe {
  const queries = chunk(staffIds, MAX_IN_FILTER_VALUES).map((ids): QuerySpec<Device> => ({
    ...buildDeviceQuery(hospitalId),
    where: [['staffId', 'in', ids]],
  }));
  return subscribeToQueryUnion(queries, observer);
}

export async function revokeDevice(deviceId: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'revokeDevice', { deviceId });
}
