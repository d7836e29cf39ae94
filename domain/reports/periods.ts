import { groupBy } from 'es-toolkit';
import {
  addCalendarDays,
  countDays,
  isDay,
  listDays,
  type Day,
  type DayRange,
} from '../calendarDays';

export const MAX_REPORT_DAYS = 366;
/** A longer range has a trend by month. With its previous period, this reads under 100 documents. */
const MAX_DAILY_TREND_DAYS = 45;

/** Such as `2026-03`. */
export function getMonth(day: Day): string {
  return day.slice(0, 7);
}

function getMonthStart(day: Day, monthOffset: number): Day {
  const date = new Date(day);
  const start = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset));
  return start.toISOString().slice(0, 10);
}

/** The month that lies `monthOffset` months after the one of `day`. */
export function getMonthRange(day: Day, monthOffset = 0): DayRange {
  return {
    firstDay: getMonthStart(day, monthOffset),
    lastDay: addCalendarDays(getMonthStart(day, monthOffset + 1), -1),
  };
}

function isWholeMonths({ firstDay, lastDay }: DayRange): boolean {
  return (
    getMonthRange(firstDay).firstDay === firstDay && getMonthRange(lastDay).lastDay === lastDay
  );
}

/** The range, cut at the start of each month. */
function splitByMonth(range: DayRange): DayRange[] {
  return Object.values(groupBy(listDays(range), getMonth)).map(([firstDay = '', ...days]) => ({
    firstDay,
    lastDay: days.at(-1) ?? firstDay,
  }));
}

/** As many months for a range of whole months, and otherwise as many days. */
export function getPreviousRange(range: DayRange): DayRange {
  const firstDay = isWholeMonths(range)
    ? getMonthStart(range.firstDay, -splitByMonth(range).length)
    : addCalendarDays(range.firstDay, -countDays(range));
  return { firstDay, lastDay: addCalendarDays(range.firstDay, -1) };
}

/** The fewest months and days that cover the range exactly. */
export function listCoveringPeriods(range: DayRange): string[] {
  return splitByMonth(range).flatMap((part) =>
    isWholeMonths(part) ? getMonth(part.firstDay) : listDays(part),
  );
}

export function getTrendUnit(range: DayRange): 'day' | 'month' {
  return countDays(range) <= MAX_DAILY_TREND_DAYS ? 'day' : 'month';
}

/** One range for each point of the trend. */
export function listTrendRanges(range: DayRange): DayRange[] {
  if (getTrendUnit(range) === 'month') return splitByMonth(range);
  return listDays(range).map((day) => ({ firstDay: day, lastDay: day }));
}

export function isValidReportRange(range: DayRange): boolean {
  if (!isDay(range.firstDay) || !isDay(range.lastDay)) return false;
  return range.firstDay <= range.lastDay && countDays(range) <= MAX_REPORT_DAYS;
}

/** The `dayCount` days that end with `today`. */
export function getRecentRange(today: Day, dayCount: number): DayRange {
  return { firstDay: addCalendarDays(today, 1 - dayCount), lastDay: today };
}
