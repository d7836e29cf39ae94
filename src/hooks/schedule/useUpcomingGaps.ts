import { addCalendarDays } from '../../../domain/calendarDays';
import { findGaps, isBefore, type LocalInterval } from '../../../domain/shifts/gaps';
import { combineLiveData, type LiveData } from '../useLiveData';
import { useDepartmentSchedule } from './useDepartmentSchedule';
import { useHospitalTime } from './useHospitalTime';

const UPCOMING_DAY_COUNT = 7;

/**
 * The times in the next 7 days when no nurse is scheduled, earliest first. A department that has
 * no shifts in that time works by the manual switch, and has no gaps.
 */
export function useUpcomingGaps(departmentId: string): LiveData<LocalInterval[]> {
  const now = useHospitalTime();
  const lastDay = addCalendarDays(now.day, UPCOMING_DAY_COUNT);
  const source = useDepartmentSchedule(departmentId, {
    firstDay: addCalendarDays(now.day, -2),
    lastDay,
  });
  return combineLiveData([source], () => {
    if (source.status !== 'ready') return [];
    const { schedule, members } = source.data;
    if (schedule.weeklyShifts.length === 0 && schedule.days.length === 0) return [];
    const gaps = findGaps(schedule, members, { firstDay: addCalendarDays(now.day, -1), lastDay });
    return gaps.filter(({ to }) => isBefore(now, to));
  });
}
