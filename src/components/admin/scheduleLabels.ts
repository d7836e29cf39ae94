import type { Language } from '../../../domain/languages';
import type { Weekday } from '../../../domain/model/shift';
import { formatDate } from '../../i18n/dateFormats';

export function formatWeekday(
  weekday: Weekday,
  language: Language,
  format: 'weekday' | 'shortWeekday' | 'narrowWeekday' = 'weekday',
): string {
  // 1 January 2024 was a Monday.
  return formatDate(new Date(2024, 0, weekday, 12), format, language);
}

/** The isolate marks keep the start first inside right-to-left text. */
export function formatTimeRange(start: string, end: string): string {
  return `\u2066${start}–${end}\u2069`;
}
