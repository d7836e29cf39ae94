import { useEffect, useState } from 'react';
import type { Device } from '../../domain/model/device';
import { subscribeToStaffDevices } from '../services/device/devices';

/** Returns the ids with the devices, since the result lags behind a change of `staffIds`. */
export function useStaffDevices(hospitalId: string, staffIds: string[]) {
  const [result, setResult] = useState({ staffIds: [] as string[], devices: [] as Device[] });
  const joinedIds = staffIds.join();

  useEffect(() => {
    if (joinedIds === '') return;
    const ids = joinedIds.split(',');
    return subscribeToStaffDevices(hospitalId, ids, {
      onData: (devices) => setResult({ staffIds: ids, devices }),
      onError: (error) => console.warn('The listener on staff devices failed', error),
    });
  }, [hospitalId, joinedIds]);

  return result;
}
