// Wall-clock arithmetic, which needs no time zone: a clock change moves a shift and its gap alike.
import { sortBy } from 'es-toolkit';
import {
  addCalendarDays,
  countDays,
  formatLocalTime,
  listDays,
  type Day,
  type DayRange,
} from '../calendarDays';
import type { TimeRange } from '../model/shift';
import type { Staff } from '../model/staff';
import {
  endsOnNextDay,
  formatTimeOfDay,
  listDayShifts,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  restrictSchedule,
  type Schedule,
} from './schedule';

/** A wall-clock time in the hospital's time zone. `time` is `HH:mm`. */
export interface LocalTime {
  day: Day;
  time: string;
}

/** `to` is exclusive. */
export interface LocalInterval {
  from: LocalTime;
  to: LocalTime;
}

const EPOCH_DAY = '1970-01-01';
const UPCOMING_DAY_COUNT = 7;

export function getWallClockTime(instant: Date, timeZone: string): LocalTime {
  const text = formatLocalTime(instant, timeZone);
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

function toEpochMinute({ day, time }: LocalTime): number {
  const dayIndex = countDays({ firstDay: EPOCH_DAY, lastDay: day }) - 1;
  return dayIndex * MINUTES_PER_DAY + parseTimeOfDay(time);
}

function toLocalTime(epochMinute: number): LocalTime {
  return {
    day: addCalendarDays(EPOCH_DAY, Math.floor(epochMinute / MINUTES_PER_DAY)),
    time: formatTimeOfDay(epochMinute % MINUTES_PER_DAY),
  };
}

export function isBefore(first: LocalTime, second: LocalTime): boolean {
  return toEpochMinute(first) < toEpochMinute(second);
}

export function getShiftInterval(shift: TimeRange & { day: Day }): LocalInterval {
  return {
    from: { day: shift.day, time: shift.start },
    to: { day: addCalendarDays(shift.day, Number(endsOnNextDay(shift))), time: shift.end },
  };
}

export function hasOverlap(first: LocalInterval, second: LocalInterval): boolean {
  return isBefore(first.from, second.to) && isBefore(second.from, first.to);
}

/** Whether two clock times describe the interval, as they do a shift. */
export function isWithinOneDay({ from, to }: LocalInterval): boolean {
  return toEpochMinute(to) - toEpochMinute(from) < MINUTES_PER_DAY;
}

/**
 * Limits a gap of a day or more to `bounds`. Its own ends can be those of the searched dates, which
 * are no shift's end or start.
 */
export function clipLongGap(gap: LocalInterval, bounds: LocalInterval): LocalInterval {
  if (isWithinOneDay(gap)) return gap;
  return {
    from: isBefore(gap.from, bounds.from) ? bounds.from : gap.from,
    to: isBefore(bounds.to, gap.to) ? bounds.to : gap.to,
  };
}

/** Only a nurse or head nurse covers a department. */
export function isNurse({ roleIds }: Pick<Staff, 'roleIds'>): boolean {
  return roleIds.includes('nurse') || roleIds.includes('head_nurse');
}

/**
 * The times in `dayRange` when none of the nurses among `members` is scheduled. `schedule` is one
 * department's, and includes the day before the range.
 */
export function findGaps(
  schedule: Schedule,
  members: Pick<Staff, 'id' | 'roleIds'>[],
  { firstDay, lastDay }: DayRange,
): LocalInterval[] {
  const nurseIds = members.filter(isNurse).map(({ id }) => id);
  const nurseSchedule = restrictSchedule(schedule, nurseIds);
  const coveredRanges = listDays({ firstDay: addCalendarDays(firstDay, -1), lastDay })
    .flatMap((day) => listDayShifts(nurseSchedule, day))
    .map(getShiftInterval)
    .map(({ from, to }) => ({ startMinute: toEpochMinute(from), endMinute: toEpochMinute(to) }));
  const rangeEnd = toEpochMinute({ day: addCalendarDays(lastDay, 1), time: '00:00' });
  // An empty range at the end closes the last gap.
  coveredRanges.push({ startMinute: rangeEnd, endMinute: rangeEnd });

  const gaps: LocalInterval[] = [];
  let coveredUntil = toEpochMinute({ day: firstDay, time: '00:00' });
  for (const { startMinute, endMinute } of sortBy(coveredRanges, ['startMinute'])) {
    if (startMinute > coveredUntil) {
      gaps.push({ from: toLocalTime(coveredUntil), to: toLocalTime(startMinute) });
    }
    coveredUntil = Math.max(coveredUntil, endMinute);
  }
  return gaps;
}

/** The dates that the schedule of `findUpcomingGaps` must include. */
export function getUpcomingDayRange({ day }: LocalTime): DayRange {
  return { firstDay: addCalendarDays(day, -2), lastDay: addCalendarDays(day, UPCOMING_DAY_COUNT) };
}

/** Earliest first. A department with no shifts works by the manual switch, and has no gaps. */
export function findUpcomingGaps(
  schedule: Schedule,
  members: Pick<Staff, 'id' | 'roleIds'>[],
  now: LocalTime,
): LocalInterval[] {
  if (schedule.weeklyShifts.length === 0 && schedule.days.length === 0) return [];
  const dayRange = { ...getUpcomingDayRange(now), firstDay: addCalendarDays(now.day, -1) };
  return findGaps(schedule, members, dayRange)
    .filter(({ to }) => isBefore(now, to))
    .map((gap) => clipLongGap(gap, { from: now, to: gap.to }));
}
