import { TZDate, tzOffset } from '@date-fns/tz';
import { range } from 'es-toolkit';

/** A calendar date such as `2026-03-02`. Days compare as strings. */
export type Day = string;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** The wall-clock time in `timeZone`, as `2026-03-02 09:00:00`. */
export function formatLocalTime(instant: Date, timeZone: string): string {
  const zoneOffset = tzOffset(timeZone, instant);
  // A phone with an old time zone database lacks newer names, and then uses its own zone.
  const offset = Number.isNaN(zoneOffset) ? -instant.getTimezoneOffset() : zoneOffset;
  const localTime = new Date(instant.getTime() + offset * MS_PER_MINUTE);
  return localTime.toISOString().slice(0, 19).replace('T', ' ');
}

export function getLocalDay(instant: Date, timeZone: string): Day {
  return formatLocalTime(instant, timeZone).slice(0, 10);
}

export function getLocalHour(instant: Date, timeZone: string): number {
  return Number(formatLocalTime(instant, timeZone).slice(11, 13));
}

/** Like `formatLocalTime`, it uses the device's zone if the device lacks `timeZone`. */
export function getDayStart(day: Day, timeZone: string): Date {
  const date = new Date(day);
  const start = new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone);
  return Number.isNaN(start.getTime()) ? new Date(`${day}T00:00`) : new Date(start.getTime());
}

/** False for a date that does not exist, such as `2027-02-30`. */
export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

export function addCalendarDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Both days are included. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / MS_PER_DAY + 1;
}

export function listDays(dayRange: DayRange): Day[] {
  return range(countDays(dayRange)).map((index) => addCalendarDays(dayRange.firstDay, index));
}
