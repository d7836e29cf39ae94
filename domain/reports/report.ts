import { uniq } from 'es-toolkit';
import type { DayRange } from '../calendarDays';
import type { ChainType } from '../model/chain';
import { parseTotals, type PeriodTotals } from '../model/report';
import { getPreviousRange, listCoveringPeriods, listTrendRanges } from './periods';
import { summarizeTotals } from './summary';

/** A null department or type selects all. */
export interface ReportScope {
  range: DayRange;
  departmentId: string | null;
  type: ChainType | null;
}

/** The periods whose totals `summarizeReport` needs. */
export function listReportPeriods(range: DayRange): string[] {
  return uniq([...listTrendRanges(range), getPreviousRange(range)].flatMap(listCoveringPeriods));
}

export function summarizeReport(periodTotals: PeriodTotals[], { range, type }: ReportScope) {
  function summarizeRanges(ranges: DayRange[]) {
    const periods = ranges.flatMap(listCoveringPeriods);
    const matches = periodTotals.filter(({ period }) => periods.includes(period));
    return summarizeTotals(matches.map(parseTotals), type);
  }
  const trendRanges = listTrendRanges(range);
  return {
    current: summarizeRanges(trendRanges),
    previous: summarizeRanges([getPreviousRange(range)]),
    trend: trendRanges.map((part) => ({ firstDay: part.firstDay, ...summarizeRanges([part]) })),
  };
}
