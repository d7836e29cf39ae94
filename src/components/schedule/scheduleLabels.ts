import type { TFunction } from 'i18next';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { Language } from '../../../domain/languages';
import type { ShiftSlot, TimeRange, Weekday } from '../../../domain/model/shift';
import { isWithinOneDay, type LocalInterval, type LocalTime } from '../../../domain/shifts/gaps';
import { endsOnNextDay } from '../../../domain/shifts/schedule';
import { compareLabels } from '../../../domain/text';
import { formatDate, formatDay } from '../../i18n/dateFormats';

const FIRST_DAYTIME_START = '05:00';

export function formatWeekday(weekday: Weekday, language: Language): string {
  // 1 January 2024 was a Monday.
  return formatDate(new Date(2024, 0, weekday, 12), 'weekday', language);
}

/** The isolate marks keep the start first inside right-to-left text. */
export function formatTimeRange({ start, end }: TimeRange): string {
  return `\u2066${start}–${end}\u2069`;
}

export function getShiftIcon(times: TimeRange) {
  return endsOnNextDay(times) || times.start < FIRST_DAYTIME_START ? Moon : Sun;
}

/** One line for each slot. */
export function describeSlots(slots: ShiftSlot[], getName: (staffId: string) => string): string {
  return slots
    .map(
      (slot) =>
        `${formatTimeRange(slot)} ${slot.staffIds.map(getName).sort(compareLabels).join(', ')}`,
    )
    .join('\n');
}

export function describeGap(t: TFunction, language: Language, gap: LocalInterval): string {
  const { from, to } = gap;
  if (isWithinOneDay(gap)) {
    const day = formatDay(from.day, 'longWeekdayAndDate', language);
    return t('schedule.gap', { day, start: from.time, end: to.time });
  }
  const formatTime = ({ day, time }: LocalTime) =>
    `${formatDay(day, 'shortWeekdayAndDate', language)} ${time}`;
  return t('schedule.longGap', { from: formatTime(from), to: formatTime(to) });
}
