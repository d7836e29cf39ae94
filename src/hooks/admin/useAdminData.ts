import { useMemo } from 'react';
import type { ChainStep } from '../../../domain/model/chain';
import type { Room } from '../../../domain/model/hospital';
import type { Shift } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { sortByLabel } from '../../../domain/text';
import { buildChainStepQuery } from '../../services/admin/chains';
import { buildRoomQuery } from '../../services/admin/rooms';
import { buildShiftQuery } from '../../services/admin/shifts';
import { buildActiveStaffQuery, buildApplicantQuery } from '../../services/staff/staff';
import { useLiveQuery, type LiveData } from '../useLiveData';
import { useStaffSession } from '../useSession';

/** Every room of the hospital, sorted by label. All screens share one listener through the SDK. */
export function useRooms(): LiveData<Room[]> {
  const rooms = useLiveQuery(buildRoomQuery(useStaffSession().hospital.id));
  const sortedRooms = useMemo(
    () => sortByLabel(rooms.data ?? [], (room) => room.label),
    [rooms.data],
  );
  return rooms.status === 'ready' ? { ...rooms, data: sortedRooms } : rooms;
}

export function useShifts(departmentId: string): LiveData<Shift[]> {
  return useLiveQuery(buildShiftQuery(useStaffSession().hospital.id, departmentId));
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
