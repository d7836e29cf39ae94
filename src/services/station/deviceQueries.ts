import { chunk } from 'es-toolkit';
import type { Device } from '../../../domain/model/device';
import type { Staff } from '../../../domain/model/staff';
import { getHospitalPath } from '../firebase/paths';
import { subscribeToQueryUnion } from '../firebase/queryUnion';
import type { Observer, QuerySpec, Unsubscribe } from '../firebase/types';

const MAX_IN_FILTER_VALUES = 30;

export const ESCALATION_JOB_PATH = 'system/escalationJob';

export function buildDeviceQuery(hospitalId: string): QuerySpec<Device> {
  return { path: getHospitalPath(hospitalId, 'devices') };
}

export function buildDeviceOwnerQuery(hospitalId: string): QuerySpec<Staff> {
  return { path: getHospitalPath(hospitalId, 'staff') };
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
