import { sortBy } from 'es-toolkit';
import { addCalendarDays, listDays } from '../../../domain/calendarDays';
import { getShiftInterval, isBefore } from '../../../domain/shifts/gaps';
import { listDayShifts, type DatedShift } from '../../../domain/shifts/schedule';
import { buildOwnShiftQuery, buildScheduleDayQuery } from '../../services/admin/shifts';
import { combineLiveData, useLiveQuery, type LiveData } from '../useLiveData';
import { useStaffSession } from '../useSession';
import { useHospitalTime } from './useHospitalTime';

const LOOK_AHEAD_DAY_COUNT = 28;

/** The signed-in person's running and coming shifts in the next four weeks, earliest first. */
export function useNextShifts(): LiveData<DatedShift[]> {
  const { hospital, staff } = useStaffSession();
  const now = useHospitalTime();
  const dayRange = {
    firstDay: addCalendarDays(now.day, -1),
    lastDay: addCalendarDays(now.day, LOOK_AHEAD_DAY_COUNT),
  };
  const weeklyShifts = useLiveQuery(buildOwnShiftQuery(hospital.id, staff.id));
  const days = useLiveQuery(
    staff.departmentIds.length > 0
      ? buildScheduleDayQuery(hospital.id, staff.departmentIds, dayRange)
      : null,
  );

  return combineLiveData([weeklyShifts, days], () => {
    const schedule = { weeklyShifts: weeklyShifts.data ?? [], days: days.data ?? [] };
    const shifts = listDays(dayRange)
      .flatMap((day) => listDayShifts(schedule, day))
      .filter(
        (shift) =>
          shift.staffId === staff.id &&
          staff.departmentIds.includes(shift.departmentId) &&
          isBefore(now, getShiftInterval(shift).to),
      );
    return sortBy(shifts, ['day', 'start']);
  });
}
