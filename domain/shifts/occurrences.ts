import { TZDate } from '@date-fns/tz';
import { getISODay } from 'date-fns/getISODay';
import type { WeeklyTimeRange } from '../model/shift';
import { endsOnNextDay, parseTimeOfDay } from './schedule';

/** A weekly shift on one date. `endsAt` is exclusive. */
export interface Occurrence {
  startsAt: Date;
  endsAt: Date;
}

/** The occurrences in the previous, current and next ISO week, which always surround `now`. */
function listAdjacentWeekOccurrences(
  shift: WeeklyTimeRange,
  timeZone: string,
  now: Date,
): Occurrence[] {
  const today = new TZDate(now, timeZone);
  const getInstant = (dayOffset: number, time: string) => {
    const minuteOfDay = parseTimeOfDay(time);
    const localTime = new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      Math.floor(minuteOfDay / 60),
      minuteOfDay % 60,
      timeZone,
    );
    return new Date(localTime.getTime());
  };
  return [-7, 0, 7].map((weekOffset) => {
    const dayOffset = weekOffset + shift.weekday - getISODay(today);
    return {
      startsAt: getInstant(dayOffset, shift.start),
      endsAt: getInstant(dayOffset + Number(endsOnNextDay(shift)), shift.end),
    };
  });
}

export function findRunningOccurrence(
  shift: WeeklyTimeRange,
  timeZone: string,
  now: Date,
): Occurrence | undefined {
  return listAdjacentWeekOccurrences(shift, timeZone, now).find(
    ({ startsAt, endsAt }) => startsAt <= now && now < endsAt,
  );
}

/** The first start or end of `shift` after `now`. */
export function getNextBoundary(shift: WeeklyTimeRange, timeZone: string, now: Date): Date {
  const futureTimes = listAdjacentWeekOccurrences(shift, timeZone, now)
    .flatMap(({ startsAt, endsAt }) => [startsAt.getTime(), endsAt.getTime()])
    .filter((time) => time > now.getTime());
  return new Date(Math.min(...futureTimes));
}
