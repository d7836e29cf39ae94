import type { TFunction } from 'i18next';
import type { DayRange } from '../../domain/calendarDays';
import type { Language } from '../../domain/languages';
import type { ChainType } from '../../domain/model/chain';
import type { CallRecord } from '../../domain/model/report';
import { getReasonCategory, type ReasonCategory } from '../../domain/reports/totals';
import { formatDay, formatDuration } from './dateFormats';

/** Stands for a figure without a denominator, which must not read as zero. */
const NO_FIGURE = '–';

/** `2:36`, or `1:02:36` from one hour on. */
export function formatWait(seconds: number | null): string {
  return seconds === null ? NO_FIGURE : formatDuration(seconds).replace(/^0/, '');
}

export function formatShare(share: number | null, language: Language): string {
  return share?.toLocaleString(language, { style: 'percent' }) ?? NO_FIGURE;
}

export function formatAmount(amount: number | null, language: Language): string {
  return amount?.toLocaleString(language, { maximumFractionDigits: 1 }) ?? NO_FIGURE;
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatDayRange({ firstDay, lastDay }: DayRange, language: Language): string {
  const lastText = formatDay(lastDay, 'date', language);
  if (firstDay === lastDay) return lastText;
  const isOneYear = firstDay.slice(0, 4) === lastDay.slice(0, 4);
  return `${formatDay(firstDay, isOneYear ? 'dayAndMonth' : 'date', language)} – ${lastText}`;
}

export function getTypeFilterLabel(t: TFunction, type: ChainType | null): string {
  return t(`reports.types.${type ?? 'all'}`);
}

export function getReasonCategoryLabel(t: TFunction, reason: ReasonCategory): string {
  return reason === 'emergency' ? t('call.type.emergency') : t(`call.reason.${reason}`);
}

export function getRecordReasonLabel(t: TFunction, record: CallRecord): string {
  if (record.isUrgentAlert) return t('history.urgentAlert');
  return getReasonCategoryLabel(t, getReasonCategory(record));
}
