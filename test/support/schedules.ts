import type { ShiftSlot, Weekday } from '../../domain/model/shift';
import type { Schedule } from '../../domain/shifts/schedule';

export const DAY_TIMES = { start: '07:00', end: '19:00' };
export const NIGHT_TIMES = { start: '19:00', end: '07:00' };

export function buildWeeklyShift(staffId: string, weekday: Weekday, times = DAY_TIMES) {
  return { departmentId: 'department-1', staffId, weekday, ...times };
}

/** By default a date of an imported roster. */
export function buildScheduleDay(
  day: string,
  slots: ShiftSlot[],
  replacedStaffIds: string[] | null = null,
) {
  return { departmentId: 'department-1', day, slots, replacedStaffIds };
}

export function buildSchedule(overrides: Partial<Schedule>): Schedule {
  return { weeklyShifts: [], days: [], ...overrides };
}
