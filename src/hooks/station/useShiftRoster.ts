import { partition } from 'es-toolkit';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import { isDepartmentCovered, isDepartmentStaffed } from '../../../domain/station/coverage';
import { buildShiftRoster } from '../../../domain/station/shiftRoster';
import { buildChainStepQuery } from '../../services/admin/chains';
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
export function useShiftRoster(board: Board) {
  const { departments, selectedDepartments, openCalls, connectionStatus } = board;
  const { hospital, roles } = useMemberSession();
  const confirmedAt = useLastConfirmedTime();
  // An emergency of a deselected department still has a card, which names who is being rung.
  const departmentIds = departments.map(({ id }) => id);
  const colleagues = useLiveQuery(
    departmentIds.length > 0 ? buildColleagueQuery(hospital.id, departmentIds) : null,
  );
  const devices = useLiveQuery(buildColleagueDeviceQuery(hospital.id, departmentIds));
  const chainSteps = useLiveQuery(buildChainStepQuery(hospital.id)).data;

  const staff = colleagues.data;
  const onShiftStaff = staff?.filter(({ onShift }) => onShift);
  const allEntries =
    onShiftStaff && devices.data && confirmedAt
      ? buildShiftRoster(onShiftStaff, devices.data, openCalls, confirmedAt)
      : undefined;
  const [onlineEntries, offlineEntries] = partition(allEntries ?? [], ({ isOnline }) => isOnline);
  const onlineStaff = onlineEntries.map((entry) => entry.staff);
  const [staffedDepartments, unstaffedDepartments] = staff
    ? partition(selectedDepartments, ({ id }) => isDepartmentStaffed(id, staff))
    : [[], []];

  return {
    /** The active staff of the board's departments, on shift or not. Undefined until loaded. */
    colleagues: staff,
    /** Who is on shift in the selected departments. Null until the staff and devices have loaded. */
    entries:
      allEntries?.filter((entry) =>
        selectedDepartments.some(({ id }) => isOnShiftIn(entry.staff, id)),
      ) ?? null,
    offlineStaffIds: offlineEntries.map((entry) => entry.staff.id),
    hasFailed:
      colleagues.status === 'error' || devices.status === 'error' || connectionStatus === 'lost',
    confirmedAt,
    unstaffedDepartments,
    /** Staffed, but with a chain that reaches no online phone. */
    uncoveredDepartments:
      allEntries && chainSteps
        ? staffedDepartments.filter(
            (department) => !isDepartmentCovered(department, onlineStaff, { chainSteps, roles }),
          )
        : [],
  };
}

export type ShiftRoster = ReturnType<typeof useShiftRoster>;
