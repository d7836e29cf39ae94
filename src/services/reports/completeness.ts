import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { getDayStart, type Day, type DayRange } from '../../../domain/calendarDays';
import type { Language } from '../../../domain/languages';
import { DATA_FORMAT_VERSION, type Hospital } from '../../../domain/model/hospital';
import type { TotalsGap, TotalsStatus } from '../../../domain/model/report';
import { getEnclosingRange } from '../../../domain/shifts/schedule';
import { formatDayRange } from '../../i18n/reportFormats';
import { getServerTime } from '../serverClock';
import { fetchTotalsGaps, fetchTotalsStatus } from './totals';

const MAX_STATUS_AGE_MINUTES = 60;

/** True while the totals job fails, or an upgrade has yet to hand it the older calls. */
function isCountingBehind(hospital: Hospital, status: TotalsStatus | null): boolean {
  const lastRunTime = status?.staffingSampledAt ?? hospital.createdAt;
  const isStale = differenceInMinutes(getServerTime(), lastRunTime) > MAX_STATUS_AGE_MINUTES;
  return isStale || hospital.dataFormatVersion < DATA_FORMAT_VERSION;
}

function findGapRange(gaps: TotalsGap[], { firstDay, lastDay }: DayRange): DayRange | null {
  const days = gaps
    .filter((gap) => gap.firstDay <= lastDay && gap.lastDay >= firstDay)
    .flatMap((gap) => [gap.firstDay, gap.lastDay]);
  return days.length === 0 ? null : getEnclosingRange(days);
}

export interface Completeness {
  isComplete: boolean;
  isCountingBehind: boolean;
  /** Set if calls of the range may be missing before this time. */
  completeFrom: Date | null;
  /** Encloses the gaps that touch the range. */
  gapRange: DayRange | null;
}

/** Resolves to a function that judges any range from `firstDay` on. */
export async function fetchCompleteness(hospital: Hospital, firstDay: Day) {
  const [status, gaps] = await Promise.all([
    fetchTotalsStatus(hospital.id),
    fetchTotalsGaps(hospital.id, firstDay),
  ]);
  return function getCompleteness(range: DayRange): Completeness {
    const rangeStart = getDayStart(range.firstDay, hospital.timeZone);
    const completeFrom = status && rangeStart < status.completeFrom ? status.completeFrom : null;
    const gapRange = findGapRange(gaps, range);
    return {
      isComplete: status !== null && completeFrom === null && gapRange === null,
      isCountingBehind: isCountingBehind(hospital, status),
      completeFrom,
      gapRange,
    };
  };
}

/** Empty unless counting has failed. */
export function describeMissingCalls(
  { isCountingBehind, gapRange }: Completeness,
  t: TFunction,
  language: Language,
): string {
  return compact([
    isCountingBehind && t('reports.countingBehind'),
    gapRange && t('reports.gap', { dates: formatDayRange(gapRange, language) }),
  ]).join(' ');
}
