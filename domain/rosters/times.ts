import type { TimeRange } from '../model/shift';
import { formatTimeOfDay, MINUTES_PER_DAY } from '../shifts/schedule';
import { foldText } from '../text';

/** "7", "7:00", "7.00", "0700", "7h30" or "7 pm". "7.5" is not a time: it may be 7:30 or 7:50. */
const TIME = /^(\d\d?)(?:[:.,h]?(\d\d)(?::00)?)?\s*(?:h|uhr|([ap])\.?\s?(?:m\.?)?)?$/;
const RANGE_SEPARATOR = /\s*(?:[-–—~]|\bto\b)\s*/;

function parseTime(text: string) {
  const [, hourText, minuteText = '0', meridiem] = TIME.exec(text) ?? [];
  if (hourText === undefined) return null;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const minuteOfDay = hourOfDay * 60 + minute;
  if (minute > 59 || minuteOfDay > MINUTES_PER_DAY || (meridiem && hour > 12)) return null;
  return {
    minuteOfDay,
    hasMeridiem: meridiem !== undefined,
    is24Hour: !meridiem && (hour > 12 || hourText.startsWith('0')),
  };
}

/**
 * Reads "07:00-19:00" or "7am to 7pm". Null for any other text, for one that a 12-hour clock could
 * read differently, such as "3-11", and for "00:00-00:00", which exports write for a day off.
 */
export function parseTimeRange(text: string): TimeRange | null {
  const [start, end, surplus] = foldText(text).split(RANGE_SEPARATOR).map(parseTime);
  if (!start || !end || surplus !== undefined || start.hasMeridiem !== end.hasMeridiem) return null;
  const isClockKnown = start.hasMeridiem || start.is24Hour || end.is24Hour;
  if (!isClockKnown || (start.minuteOfDay === 0 && end.minuteOfDay === 0)) return null;
  return {
    start: formatTimeOfDay(start.minuteOfDay % MINUTES_PER_DAY),
    end: formatTimeOfDay(end.minuteOfDay % MINUTES_PER_DAY),
  };
}
