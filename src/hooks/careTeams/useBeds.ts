import { useEffect, useEffectEvent } from 'react';
import { loadBeds, type DepartmentBed } from '../../services/careTeams/bedLists';
import { useRequestResult } from '../useAsyncState';
import type { LiveData } from '../useLiveData';
import { useMemberSession } from '../useSession';

/** A board is unattended, so it cannot wait for a tap on Retry. */
const RETRY_DELAY_MS = 30_000;

/** The active rooms of the departments, without codes: by department name, then by label. */
export function useBeds(departmentIds: string[]): LiveData<DepartmentBed[]> {
  const departments = useMemberSession().departments.filter(({ id }) => departmentIds.includes(id));
  const requestKey = departments.map(({ id, roomsVersion }) => `${id}:${roomsVersion}`).join();
  const beds = useRequestResult<DepartmentBed[]>(requestKey, () =>
    departments.length === 0
      ? []
      : Promise.all(departments.map(loadBeds)).then((lists) => lists.flat()),
  );

  const retryRequest = useEffectEvent(beds.retry);
  useEffect(() => {
    if (beds.status !== 'error') return;
    const timeout = setTimeout(retryRequest, RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [beds.status]);
  return beds;
}
