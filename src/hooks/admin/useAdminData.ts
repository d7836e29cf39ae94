import { useMemo, useRef } from 'react';
import type { ChainStep } from '../../../domain/model/chain';
import type { Department, Room } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import { sortByLabel } from '../../../domain/text';
import { buildChainStepQuery } from '../../services/admin/chains';
import { buildDepartmentRoomQuery, buildRoomQuery, countRooms } from '../../services/admin/rooms';
import { buildActiveStaffQuery, buildApplicantQuery } from '../../services/staff/staff';
import { useRequestResult } from '../useAsyncState';
import { useLiveQuery, type LiveData } from '../useLiveData';
import { useStaffSession } from '../useSession';

/** The rooms of one department, or of the hospital without `departmentId`, sorted by label. */
export function useRooms(departmentId?: string): LiveData<Room[]> {
  const { hospital } = useStaffSession();
  const rooms = useLiveQuery(
    departmentId === undefined
      ? buildRoomQuery(hospital.id)
      : buildDepartmentRoomQuery(hospital.id, departmentId),
  );
  const sortedRooms = useMemo(
    () => sortByLabel(rooms.data ?? [], (room) => room.label),
    [rooms.data],
  );
  return rooms.status === 'ready' ? { ...rooms, data: sortedRooms } : rooms;
}

function getCountKey({ id, roomsVersion }: Department): string {
  return `${id}:${roomsVersion}`;
}

/** The number of rooms by department id. Only a department whose rooms changed is counted again. */
export function useRoomCounts() {
  const { hospital, departments } = useStaffSession();
  const cachedCounts = useRef(new Map<string, Promise<number>>());

  function loadCount(department: Department): Promise<number> {
    const key = getCountKey(department);
    const count = cachedCounts.current.get(key) ?? countRooms(hospital.id, department.id);
    cachedCounts.current.set(key, count);
    count.catch(() => cachedCounts.current.delete(key));
    return count;
  }

  return useRequestResult(departments.map(getCountKey).join(), async () => {
    const entries = departments.map(
      async (department) => [department.id, await loadCount(department)] as const,
    );
    return new Map(await Promise.all(entries));
  });
}

export function useChainSteps(): LiveData<ChainStep[]> {
  return useLiveQuery(buildChainStepQuery(useStaffSession().hospital.id));
}

export function useApplicants(): LiveData<Staff[]> {
  return useLiveQuery(buildApplicantQuery(useStaffSession().hospital.id));
}

export function useActiveStaff(): LiveData<Staff[]> {
  return useLiveQuery(buildActiveStaffQuery(useStaffSession().hospital.id));
}
