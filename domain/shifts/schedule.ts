import { differenceBy, sortBy, uniq } from 'es-toolkit';
import { addCalendarDays, type Day, type DayRange } from '../calendarDays';
import type { ScheduleDay, Shift, ShiftSlot, TimeRange, Weekday } from '../model/shift';

export const MINUTES_PER_DAY = 24 * 60;

export type StaffShift = Pick<Shift, 'staffId' | 'start' | 'end'>;
export type DatedShift = StaffShift & { departmentId: string; day: Day };

/** The shifts of one or more departments. `days` must cover the dates that are looked up. */
export interface Schedule {
  weeklyShifts: Omit<Shift, 'id' | 'hospitalId' | 'nextBoundaryAt'>[];
  days: Omit<ScheduleDay, 'id' | 'hospitalId'>[];
}

export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function endsOnNextDay({ start, end }: TimeRange): boolean {
  return end <= start;
}

export function getWeekday(day: Day): Weekday {
  return (new Date(day).getUTCDay() || 7) as Weekday;
}

/** The week from Monday to Sunday that contains `day`. */
export function getWeek(day: Day): DayRange {
  const firstDay = addCalendarDays(day, 1 - getWeekday(day));
  return { firstDay, lastDay: addCalendarDays(firstDay, 6) };
}

/** `days` must not be empty. */
export function getEnclosingRange(days: Day[]): DayRange {
  return {
    firstDay: days.reduce((first, day) => (day < first ? day : first)),
    lastDay: days.reduce((last, day) => (day > last ? day : last)),
  };
}

export function getTimeRangeKey({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}

function getShiftKey(shift: StaffShift): string {
  return `${getTimeRangeKey(shift)} ${shift.staffId}`;
}

/** Sorted and without duplicates, so that the same shifts always give equal slots. */
export function groupIntoSlots(shifts: StaffShift[]): ShiftSlot[] {
  const slots = new Map<string, ShiftSlot>();
  for (const shift of sortBy(shifts, ['start', 'end', 'staffId'])) {
    const { start, end, staffId } = shift;
    const slot = slots.get(getTimeRangeKey(shift)) ?? { start, end, staffIds: [] };
    if (slot.staffIds.at(-1) !== staffId) slot.staffIds.push(staffId);
    slots.set(getTimeRangeKey(shift), slot);
  }
  return [...slots.values()];
}

export function listSlotShifts(slots: ShiftSlot[]): StaffShift[] {
  return slots.flatMap(({ start, end, staffIds }) =>
    uniq(staffIds).map((staffId) => ({ staffId, start, end })),
  );
}

/** The shifts that start on `day`: the dated ones, and the weekly ones that those do not replace. */
export function listDayShifts({ weeklyShifts, days }: Schedule, day: Day): DatedShift[] {
  const weekday = getWeekday(day);
  const scheduleDays = days.filter((scheduleDay) => scheduleDay.day === day);
  const isReplaced = (shift: Schedule['weeklyShifts'][number]) =>
    scheduleDays.some(
      ({ departmentId, replacedStaffIds }) =>
        departmentId === shift.departmentId && (replacedStaffIds?.includes(shift.staffId) ?? true),
    );
  return [
    ...weeklyShifts
      .filter((shift) => shift.weekday === weekday && !isReplaced(shift))
      .map(({ departmentId, staffId, start, end }) => ({ departmentId, staffId, start, end, day })),
    ...scheduleDays.flatMap(({ departmentId, slots }) =>
      listSlotShifts(slots).map((shift) => ({ ...shift, departmentId, day })),
    ),
  ];
}

/** For the schedule of one department. */
export function getDaySlots(schedule: Schedule, day: Day): ShiftSlot[] {
  return groupIntoSlots(listDayShifts(schedule, day));
}

/** For the schedule of one department. */
export function getWeeklySlots({ weeklyShifts }: Schedule, weekday: Weekday): ShiftSlot[] {
  return groupIntoSlots(weeklyShifts.filter((shift) => shift.weekday === weekday));
}

/** For the schedule of one department. No weekly shift applies on a date of an imported roster. */
export function isRosterDay({ days }: Schedule, day: Day): boolean {
  return days.some((item) => item.day === day && item.replacedStaffIds === null);
}

export function findSlot(slots: ShiftSlot[], times: TimeRange): ShiftSlot | undefined {
  return slots.find(({ start, end }) => start === times.start && end === times.end);
}

/** Removes the slot at `oldTimes` and adds `newSlot`, which joins any slot with the same times. */
export function replaceSlot(
  slots: ShiftSlot[],
  oldTimes: TimeRange | null,
  newSlot: ShiftSlot | null,
): ShiftSlot[] {
  const oldSlot = oldTimes && findSlot(slots, oldTimes);
  const otherSlots = slots.filter((slot) => slot !== oldSlot);
  return groupIntoSlots(listSlotShifts(newSlot ? [...otherSlots, newSlot] : otherSlots));
}

/** The same schedule with only the shifts of `staffIds`. */
export function restrictSchedule({ weeklyShifts, days }: Schedule, staffIds: string[]): Schedule {
  const includedIds = new Set(staffIds);
  const isIncluded = ({ staffId }: StaffShift) => includedIds.has(staffId);
  return {
    weeklyShifts: weeklyShifts.filter(isIncluded),
    days: days.map((day) => ({
      ...day,
      slots: groupIntoSlots(listSlotShifts(day.slots).filter(isIncluded)),
    })),
  };
}

export function compareSlots(before: ShiftSlot[], after: ShiftSlot[]) {
  const [oldShifts, newShifts] = [listSlotShifts(before), listSlotShifts(after)];
  const removed = differenceBy(oldShifts, newShifts, getShiftKey);
  const added = differenceBy(newShifts, oldShifts, getShiftKey);
  return { removed, added, staffIds: uniq([...removed, ...added].map(({ staffId }) => staffId)) };
}

/**
 * What a date stores so that it has `slots`. Only the people who differ from `weeklySlots` are
 * fixed, so a later weekly change of anyone else still reaches the date.
 */
export function buildDayException(weeklySlots: ShiftSlot[], slots: ShiftSlot[]) {
  const replacedStaffIds = compareSlots(weeklySlots, slots).staffIds;
  const shifts = listSlotShifts(slots).filter(({ staffId }) => replacedStaffIds.includes(staffId));
  return { replacedStaffIds, slots: groupIntoSlots(shifts) };
}
