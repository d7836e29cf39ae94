import { TZDate } from '@date-fns/tz';
import { addCalendarDays, getLocalDay, listDays, type Day, type DayRange } from '../calendarDays';
import {
  endsOnNextDay,
  listDayShifts,
  parseTimeOfDay,
  type DatedShift,
  type Schedule,
} from './schedule';

/** A shift on one date, with its instants. `endsAt` is exclusive. */
export interface Occurrence extends DatedShift {
  startsAt: Date;
  endsAt: Date;
}

/** A time that a clock change skips moves forward by the length of that change. */
function getInstant(day: Day, time: string, timeZone: string): Date {
  const date = new Date(day);
  const minuteOfDay = parseTimeOfDay(time);
  const localTime = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    Math.floor(minuteOfDay / 60),
    minuteOfDay % 60,
    timeZone,
  );
  return new Date(localTime.getTime());
}

/** The start dates of all shifts that can overlap the time from `from` to `to`. */
export function getStartDayRange(from: Date, to: Date, timeZone: string): DayRange {
  return {
    firstDay: addCalendarDays(getLocalDay(from, timeZone), -1),
    lastDay: getLocalDay(to, timeZone),
  };
}

/** The shifts that start in `dayRange`, except any that a clock change skips entirely. */
export function listOccurrences(
  schedule: Schedule,
  dayRange: DayRange,
  timeZone: string,
): Occurrence[] {
  return listDays(dayRange)
    .flatMap((day) => listDayShifts(schedule, day))
    .map((shift) => ({
      ...shift,
      startsAt: getInstant(shift.day, shift.start, timeZone),
      endsAt: getInstant(
        addCalendarDays(shift.day, Number(endsOnNextDay(shift))),
        shift.end,
        timeZone,
      ),
    }))
    .filter(({ startsAt, endsAt }) => startsAt < endsAt);
}

export function isRunning({ startsAt, endsAt }: Occurrence, now: Date): boolean {
  return startsAt <= now && now < endsAt;
}

/** Every start and end, earliest first. */
export function listBoundaries(occurrences: Occurrence[]): Date[] {
  return occurrences
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .sort((first, second) => first.getTime() - second.getTime());
}
