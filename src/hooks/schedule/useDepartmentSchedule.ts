import type { DayRange } from '../../../domain/calendarDays';
import type { Staff } from '../../../domain/model/staff';
import { restrictSchedule, type Schedule } from '../../../domain/shifts/schedule';
import { sortByLabel } from '../../../domain/text';
import { buildScheduleDayQuery, buildShiftQuery } from '../../services/admin/shifts';
import { buildColleagueQuery } from '../../services/staff/staff';
import { combineLiveData, useLiveQuery, type LiveData } from '../useLiveData';
import { useStaffSession } from '../useSession';

export interface DepartmentSchedule {
  departmentId: string;
  /** Without the shifts of people who were deactivated or have left, which cover nothing. */
  schedule: Schedule;
  /** The department's active staff, sorted by name. */
  members: Staff[];
}

/** Reads one department only, and of its dates only `dayRange`. */
export function useDepartmentSchedule(
  departmentId: string,
  dayRange: DayRange | null,
): LiveData<DepartmentSchedule> {
  const hospitalId = useStaffSession().hospital.id;
  const staff = useLiveQuery(buildColleagueQuery(hospitalId, [departmentId]));
  const weeklyShifts = useLiveQuery(buildShiftQuery(hospitalId, departmentId));
  const days = useLiveQuery(
    dayRange && buildScheduleDayQuery(hospitalId, [departmentId], dayRange),
  );

  return combineLiveData([staff, weeklyShifts, days], () => {
    const members = sortByLabel(staff.data ?? [], ({ displayName }) => displayName);
    const schedule = restrictSchedule(
      { weeklyShifts: weeklyShifts.data ?? [], days: days.data ?? [] },
      members.map(({ id }) => id),
    );
    return { departmentId, schedule, members };
  });
}
