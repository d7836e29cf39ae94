import { partition } from 'es-toolkit';
import type { Device } from '../../../domain/model/device';
import { buildDeviceQuery } from '../../services/device/devices';
import { buildStaffQuery } from '../../services/staff/staff';
import { useLiveQuery } from '../useLiveData';
import { useMemberSession } from '../useSession';

export interface NamedDevice {
  device: Device;
  /** A shared post's own name, or the name of a personal device's owner. */
  name: string;
  /** Who set a shared post up. */
  creatorName?: string;
}

/** Every device of the hospital, sorted by name. For administrators. */
export function useDevices() {
  const { hospital } = useMemberSession();
  const devices = useLiveQuery(buildDeviceQuery(hospital.id));
  const owners = useLiveQuery(buildStaffQuery(hospital.id));
  const namesByStaffId = new Map(owners.data?.map((staff) => [staff.id, staff.displayName]));

  const namedDevices = (devices.data ?? [])
    .map((device): NamedDevice => ({
      device,
      name: (device.staffId === null ? device.name : namesByStaffId.get(device.staffId)) ?? '',
      creatorName: namesByStaffId.get(device.createdByStaffId ?? ''),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
  const [sharedPosts, personalDevices] = partition(namedDevices, ({ device }) => device.sharedPost);
  const failedQuery = [devices, owners].find((query) => query.status === 'error');

  return {
    sharedPosts,
    personalDevices,
    isLoading: devices.status === 'loading' || owners.status === 'loading',
    error: failedQuery?.error,
    retry: failedQuery?.retry,
  };
}
