import { useMemo } from 'react';
import type { ChainStep } from '../../../domain/model/chain';
import type { Room } from '../../../domain/model/hospital';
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

/** The number of rooms by department id, counted again whenever a department's rooms change. */
export function useRoomCounts() {
  const { hospital, departments } = useStaffSession();
  const requestKey = departments.map(({ id, roomsVersion }) => `${id}:${roomsVersion}`).join();
  return useRequestResult(requestKey, async () => {
    const entries = departments.map(
      async ({ id }) => [id, await countRooms(hospital.id, id)] as const,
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
