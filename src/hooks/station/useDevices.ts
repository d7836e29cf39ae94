import { partition } from 'es-toolkit';
import { useContext } from 'react';
import type { Device } from '../../../domain/model/device';
import { compareLabels, sortByLabel } from '../../../domain/text';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { fetchDevices } from '../../services/device/devices';
import { buildStaffQuery } from '../../services/staff/staff';
import { useRequestResult } from '../useAsyncState';
import { useLiveQuery } from '../useLiveData';
import { useMemberSession } from '../useSession';

export interface NamedDevice {
  device: Device;
  /** A shared post's own name, or the name of a personal device's owner. */
  name: string;
  /** Who set a shared post up. */
  creatorName?: string;
}

/** Every device of the hospital, sorted by name, read whenever the screen is shown. For administrators. */
export function useDevices() {
  const { hospital } = useMemberSession();
  const isFocused = useContext(ScreenFocusContext);
  const devices = useRequestResult(`${hospital.id}:${isFocused}`, async () =>
    isFocused ? fetchDevices(hospital.id) : null,
  );
  const owners = useLiveQuery(buildStaffQuery(hospital.id));
  const namesByStaffId = new Map(owners.data?.map((staff) => [staff.id, staff.displayName]));

  const namedDevices = (devices.latestData?.devices ?? [])
    .map((device): NamedDevice => ({
      device,
      name: (device.staffId === null ? device.name : namesByStaffId.get(device.staffId)) ?? '',
      creatorName: namesByStaffId.get(device.createdByStaffId ?? ''),
    }))
    .sort((first, second) => compareLabels(first.name, second.name));
  const [sharedPosts, personalDevices] = partition(namedDevices, ({ device }) => device.sharedPost);
  const failedQuery = [devices, owners].find((query) => query.status === 'error');

  return {
    sharedPosts,
    personalDevices,
    bedsideDevices: sortByLabel(
      devices.latestData?.bedsideDevices ?? [],
      ({ roomLabel }) => roomLabel,
    ),
    readAt: devices.latestData?.readAt,
    isRefreshing: devices.status === 'loading',
    refresh: devices.retry,
    isLoading: !devices.latestData || owners.status === 'loading',
    error: failedQuery?.error,
    retry: failedQuery?.retry,
  };
}
