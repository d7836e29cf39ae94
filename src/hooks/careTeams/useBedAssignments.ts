import { partition } from 'es-toolkit';
import { listAssignedRoomIds, listHandedBackRoomIds } from '../../../domain/careTeams/assignments';
import type { Staff } from '../../../domain/model/staff';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import { sortByLabel } from '../../../domain/text';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { getServerTime } from '../../services/serverClock';
import { buildColleagueQuery } from '../../services/staff/staff';
import { useLiveQuery, type LiveData } from '../useLiveData';
import { useMemberSession } from '../useSession';
import { useBeds } from './useBeds';

export interface StaffBeds {
  staff: Staff;
  beds: DepartmentBed[];
}

export interface BedAssignments {
  /** Every active room, by label. */
  beds: DepartmentBed[];
  /** Everyone on shift in the department, with or without beds: the nurses first, each group by name. */
  assignments: StaffBeds[];
  /** Those whose shift has just ended, with their beds that nobody has taken over yet. */
  handedBack: StaffBeds[];
}

export function useBedAssignments(departmentId: string): LiveData<BedAssignments> {
  const { hospital } = useMemberSession();
  const colleagues = useLiveQuery(buildColleagueQuery(hospital.id, [departmentId]));
  const bedList = useBeds([departmentId]);
  if (colleagues.status !== 'ready') return colleagues;
  if (bedList.status !== 'ready') return bedList;

  const beds = bedList.data;
  const members = partition(
    sortByLabel(colleagues.data, ({ displayName }) => displayName),
    ({ roleIds }) => roleIds.includes('nurse'),
  ).flat();
  const selectBeds = (staff: Staff, roomIds: string[]): StaffBeds => ({
    staff,
    beds: beds.filter(({ id }) => roomIds.includes(id)),
  });
  const assignments = members
    .filter((staff) => isOnShiftIn(staff, departmentId))
    .map((staff) => selectBeds(staff, listAssignedRoomIds(staff, departmentId)));
  const handedBack = members
    .map((staff) => selectBeds(staff, listHandedBackRoomIds(staff, departmentId, getServerTime())))
    .filter((entry) => entry.beds.length > 0);
  return { status: 'ready', data: { beds, assignments, handedBack }, retry: bedList.retry };
}
