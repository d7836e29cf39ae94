import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import { buildShiftRoster, findUnstaffedDepartmentIds } from '../../../domain/station/shiftRoster';
import { buildColleagueDeviceQuery } from '../../services/device/devices';
import { buildColleagueQuery } from '../../services/staff/staff';
import { useLastConfirmedTime } from '../useConnection';
import { useLiveQuery } from '../useLiveData';
import { useMemberSession } from '../useSession';
import type { Board } from './useBoard';

/**
 * Heartbeats are compared with the board's own last confirmed one, not with the current time.
 * During the board's own outage, nobody else then appears to have gone offline.
 */
export function useShiftRoster({ selectedDepartments, openCalls, connectionStatus }: Board) {
  const { hospital } = useMemberSession();
  const confirmedAt = useLastConfirmedTime();
  const departmentIds = selectedDepartments.map(({ id }) => id);
  const colleagues = useLiveQuery(
    departmentIds.length > 0 ? buildColleagueQuery(hospital.id, departmentIds) : null,
  );

  const onShiftStaff =
    colleagues.data?.filter((member) => departmentIds.some((id) => isOnShiftIn(member, id))) ?? [];
  const devices = useLiveQuery(buildColleagueDeviceQuery(hospital.id, departmentIds));
  const isReady =
    colleagues.status === 'ready' && devices.status === 'ready' && confirmedAt !== null;
  const unstaffedIds =
    colleagues.status === 'ready' ? findUnstaffedDepartmentIds(departmentIds, onShiftStaff) : [];

  return {
    /** Null until the staff and their devices have loaded. */
    entries: isReady ? buildShiftRoster(onShiftStaff, devices.data, openCalls, confirmedAt) : null,
    hasFailed:
      colleagues.status === 'error' || devices.status === 'error' || connectionStatus === 'lost',
    confirmedAt,
    unstaffedDepartments: selectedDepartments.filter(({ id }) => unstaffedIds.includes(id)),
  };
}

export type ShiftRoster = ReturnType<typeof useShiftRoster>;
