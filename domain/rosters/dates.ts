import { compact, minBy, uniq } from 'es-toolkit';
import { isDay, type Day } from '../calendarDays';
import { foldText } from '../text';
import { findMonthNumber, isIgnorableWord, listWords } from './calendarWords';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `yyyy-MM`. */
export type Month = string;

export interface DateParts {
  day: number;
  month?: number;
  year?: number;
  /** Set for `01/04`, whose numbers are stored day first and may have to be swapped. */
  hasUnknownOrder?: boolean;
}

const TIME_SUFFIX = /[\st]+(\d{1,2}:\d\d(?::\d\d)?(?:\.0+)?(?:\s*[ap]\.?m\.?)?)$/;

/** Splits "2027-03-27 19:00". `time` is empty without one. */
export function splitDateAndTime(text: string): { date: string; time: string } {
  const foldedText = foldText(text);
  const match = TIME_SUFFIX.exec(foldedText);
  return { date: foldedText.slice(0, match?.index), time: match?.[1] ?? '' };
}

function expandYear(year: number | undefined): number | undefined {
  return year !== undefined && year < 100 ? 2000 + year : year;
}

function parseNumericDate(numbers: number[]): DateParts | null {
  const [first = 0, second, third] = numbers;
  if (second === undefined) return first >= 1 && first <= 31 ? { day: first } : null;
  if (first > 31) return third === undefined ? null : { year: first, month: second, day: third };
  if (second > 31) return null;
  return { day: first, month: second, year: expandYear(third), hasUnknownOrder: true };
}

/** With `prefersWeekday`, a word such as "mar" is Tuesday and not March. */
function parseDateParts(text: string, prefersWeekday: boolean): DateParts | null {
  const date = splitDateAndTime(text).date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const chineseMonth = /(\d+)\s*月/.exec(date);
  const rest = chineseMonth ? date.replace(chineseMonth[0], ' ') : date;
  const words = listWords(rest.replace(/[日号]/g, ' '));
  const requiredWords = words.filter((word) => !isIgnorableWord(word));
  const monthWords = requiredWords.length > 0 || prefersWeekday ? requiredWords : words;
  const [namedMonth] = compact(monthWords.map(findMonthNumber));
  const numbers = rest.match(/\d+/g)?.map(Number) ?? [];
  if (requiredWords.length > (namedMonth ? 1 : 0) || numbers.length > 3) return null;

  const month = chineseMonth ? Number(chineseMonth[1]) : namedMonth;
  if (month === undefined) return parseNumericDate(numbers);
  const [day, year, surplus] = (numbers[0] ?? 0) > 31 ? [...numbers].reverse() : numbers;
  return day === undefined || day > 31 || surplus !== undefined
    ? null
    : { day, month, year: expandYear(year) };
}

/** Parses the cells of one column or header, whose dates share a form. Null marks another text. */
export function parseDateTexts(texts: string[]): (DateParts | null)[] {
  const parseAll = (prefersWeekday: boolean) =>
    new Map(uniq(texts).map((text) => [text, parseDateParts(text, prefersWeekday)]));
  const monthReading = parseAll(false);
  // Beside "lun 1" or "lun 01/03", "mar" is a weekday too.
  const hasUnnamedMonth = compact([...monthReading.values()]).some(
    ({ month, hasUnknownOrder }) => month === undefined || hasUnknownOrder,
  );
  const partsByText = hasUnnamedMonth ? parseAll(true) : monthReading;
  return texts.map((text) => partsByText.get(text) ?? null);
}

function buildDay(year: number, month: number, day: number): Day | null {
  const text = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isDay(text) ? text : null;
}

function applyOrder(parts: DateParts, order: DateOrder): DateParts {
  const shouldSwap = parts.hasUnknownOrder && order === 'monthFirst';
  return shouldSwap ? { ...parts, day: parts.month ?? 0, month: parts.day } : parts;
}

/** The order that the dates prove, or null if the user must choose. */
export function findDateOrder(dates: (DateParts | null)[]): DateOrder | null {
  const unorderedDates = compact(dates).filter(
    ({ hasUnknownOrder, day, month }) => hasUnknownOrder && day !== month,
  );
  if (unorderedDates.length === 0) return 'dayFirst';
  const provenOrders = DATE_ORDERS.filter((order) =>
    unorderedDates.some((parts) => {
      const { day, month = 0 } = applyOrder(parts, order);
      return day > 12 && month <= 12;
    }),
  );
  return provenOrders.length === 1 ? (provenOrders[0] ?? null) : null;
}

/** Null for a date that does not exist or has no month. A missing year is the nearest to `today`. */
export function resolveDay(parts: DateParts, order: DateOrder, today: Day): Day | null {
  const { day, month, year } = applyOrder(parts, order);
  if (month === undefined) return null;
  if (year !== undefined) return buildDay(year, month, day);
  const currentYear = Number(today.slice(0, 4));
  const candidates = compact(
    [-1, 0, 1].map((offset) => buildDay(currentYear + offset, month, day)),
  );
  return minBy(candidates, (text) => Math.abs(Date.parse(text) - Date.parse(today))) ?? null;
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** For a header of day numbers, where a smaller number starts the next month. */
export function resolveDayNumbers(dayNumbers: number[], firstMonth: Month): (Day | null)[] {
  let month = firstMonth;
  return dayNumbers.map((dayNumber, index) => {
    if (dayNumber < (dayNumbers[index - 1] ?? 0)) month = addMonths(month, 1);
    return buildDay(Number(month.slice(0, 4)), Number(month.slice(5)), dayNumber);
  });
}

const WORD_BESIDE_YEAR =
  /[\p{L}\p{M}]+(?=(?: de)?[\s,./-]+20\d\d\b)|\b20\d\d[\s,./-]+[\p{L}\p{M}]+/gu;

/**
 * The month in a title such as "Ward 5, February 2027". Null unless it names exactly one, beside the
 * year: "Gen" in "Gen Med roster 2027" is also January in Italian.
 */
export function findTitleMonth(title: string): Month | null {
  const text = foldText(title);
  const years = uniq(text.match(/\b20\d\d\b/g) ?? []);
  const numericMonths = [
    ...text.matchAll(/20\d\d\s*[-年]\s*(\d\d?)(?![\d-])/g),
    ...text.matchAll(/(?:^|[^\d./])(\d\d?)[./]20\d\d/g),
  ].map(([, digits]) => Number(digits));
  const listMonths = (part: string) =>
    uniq([...compact(listWords(part).map(findMonthNumber)), ...numericMonths]);
  const months = listMonths(text.match(WORD_BESIDE_YEAR)?.join(' ') ?? '');
  if (years.length !== 1 || months.length !== 1 || listMonths(text).length !== 1) return null;
  return buildDay(Number(years[0]), months[0] ?? 0, 1)?.slice(0, 7) ?? null;
}
