import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Day } from '../../domain/calendarDays';
import type { Language } from '../../domain/languages';

const DATE_FORMATS = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  timeWithSeconds: { hour: '2-digit', minute: '2-digit', second: '2-digit', hourCycle: 'h23' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longWeekdayAndDate: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWeekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long' },
  monthAndYear: { month: 'short', year: 'numeric' },
  dateAndTime: {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  },
  weekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Without a `timeZone` that the device knows, uses its own. Clock times are 24-hour. */
export function formatDate(
  date: Date,
  format: keyof typeof DATE_FORMATS,
  language: Language,
  timeZone?: string,
): string {
  try {
    return date.toLocaleString(language, { ...DATE_FORMATS[format], timeZone });
  } catch (error) {
    // A phone with an old time zone database lacks newer names, such as Europe/Kyiv.
    if (timeZone === undefined || !(error instanceof RangeError)) throw error;
    return formatDate(date, format, language);
  }
}

export function formatDay(day: Day, format: keyof typeof DATE_FORMATS, language: Language): string {
  return formatDate(new Date(day), format, language, 'UTC');
}

/** `mm:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function formatElapsedTime(start: Date, now: Date): string {
  return formatDuration(Math.max(0, differenceInSeconds(now, start)));
}
