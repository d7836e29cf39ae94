import { difference, sortBy, uniqBy } from 'es-toolkit';
import { addCalendarDays, listDays, type Day, type DayRange } from '../calendarDays';
import type { ShiftSlot, TimeRange } from '../model/shift';
import type { Staff } from '../model/staff';
import {
  clipLongGap,
  findGaps,
  getShiftInterval,
  hasOverlap,
  isWithinOneDay,
  type LocalInterval,
} from './gaps';
import {
  findSlot,
  getDaySlots,
  getTimeRangeKey,
  getWeekday,
  getWeeklySlots,
  isRosterDay,
  type Schedule,
} from './schedule';

export interface WeekCell extends ShiftSlot {
  day: Day;
  /** How this date differs from the weekly shift. Both are empty on a roster's date. */
  addedStaffIds: string[];
  removedStaffIds: string[];
  hasGap: boolean;
}

export interface WeekView {
  days: Day[];
  /** One for each pair of times in the week, with a cell for each day. Empty without shifts. */
  rows: (TimeRange & { cells: WeekCell[] })[];
  gaps: LocalInterval[];
}

/** The dates that `buildWeekView` reads: a gap at either end of the week continues outside it. */
export function getWeekDataRange({ firstDay, lastDay }: DayRange): DayRange {
  return { firstDay: addCalendarDays(firstDay, -2), lastDay: addCalendarDays(lastDay, 1) };
}

export function buildWeekView(schedule: Schedule, members: Staff[], week: DayRange): WeekView {
  const days = listDays(week);
  const weekInterval = {
    from: { day: week.firstDay, time: '00:00' },
    to: { day: addCalendarDays(week.lastDay, 1), time: '00:00' },
  };
  const { firstDay, lastDay } = getWeekDataRange(week);
  const gaps = findGaps(schedule, members, { firstDay: addCalendarDays(firstDay, 1), lastDay });

  const columns = days.map((day) => {
    const slots = getDaySlots(schedule, day);
    const usualSlots = isRosterDay(schedule, day)
      ? slots
      : getWeeklySlots(schedule, getWeekday(day));
    return { day, slots, usualSlots };
  });
  const shiftTimes = columns.flatMap(({ slots, usualSlots }) => [...slots, ...usualSlots]);
  const isInShiftRow = (gap: LocalInterval) =>
    shiftTimes.some((times) =>
      days.some((day) => hasOverlap(gap, getShiftInterval({ ...times, day }))),
    );
  // Hours that nobody ever works, such as every night, get a row of their own.
  const gapTimes = gaps
    .filter((gap) => days.includes(gap.from.day) && isWithinOneDay(gap) && !isInShiftRow(gap))
    .map(({ from, to }) => ({ start: from.time, end: to.time }));

  const rowTimes = sortBy(uniqBy([...shiftTimes, ...gapTimes], getTimeRangeKey), ['start', 'end']);
  const rows = rowTimes.map(({ start, end }) => ({
    start,
    end,
    cells: columns.map(({ day, slots, usualSlots }): WeekCell => {
      const staffIds = findSlot(slots, { start, end })?.staffIds ?? [];
      const usualIds = findSlot(usualSlots, { start, end })?.staffIds ?? [];
      const interval = getShiftInterval({ day, start, end });
      return {
        day,
        start,
        end,
        staffIds,
        addedStaffIds: difference(staffIds, usualIds),
        removedStaffIds: difference(usualIds, staffIds),
        hasGap: gaps.some((gap) => hasOverlap(gap, interval)),
      };
    }),
  }));
  const weekGaps = gaps.filter((gap) => hasOverlap(gap, weekInterval));
  return { days, rows, gaps: weekGaps.map((gap) => clipLongGap(gap, weekInterval)) };
}
