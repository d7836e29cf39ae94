import { compact, maxBy, orderBy, range } from 'es-toolkit';
import { REASON_KEYS } from '../model/call';
import { CHAIN_TYPES, type ChainType } from '../model/chain';
import type { Counts, Figures, Totals, TypeTotals } from '../model/report';
import { getPercentileSeconds, sumCounts } from './histogram';
import { EMPTY_TOTALS, sumTrees, type ReasonCategory } from './totals';

const HOURS = range(24);
const REASON_CATEGORIES: ReasonCategory[] = [...REASON_KEYS, 'emergency'];

const EMPTY_FIGURES: Figures = {
  callCount: 0,
  cancelledCount: 0,
  overTargetCount: 0,
  overTargetWithoutArrivalCount: 0,
  acceptHistogram: {},
  arriveHistogram: {},
};

const EMPTY_TYPE_TOTALS: TypeTotals = {
  byDayPart: {},
  byReason: {},
  callCountByHour: {},
  overTargetCountByHour: {},
};

function getRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

function summarizeFigures(figures: Figures = EMPTY_FIGURES) {
  const { callCount, cancelledCount, overTargetCount, acceptHistogram, arriveHistogram } = figures;
  const { overTargetWithoutArrivalCount } = figures;
  const arrivalCount = sumCounts(arriveHistogram);
  return {
    callCount,
    cancelledCount,
    arrivalCount,
    unmarkedCount: callCount - cancelledCount - arrivalCount,
    overTargetCount,
    overTargetWithoutArrivalCount,
    acceptMedianSeconds: getPercentileSeconds(acceptHistogram, 50),
    acceptP90Seconds: getPercentileSeconds(acceptHistogram, 90),
    arriveMedianSeconds: getPercentileSeconds(arriveHistogram, 50),
    arriveP90Seconds: getPercentileSeconds(arriveHistogram, 90),
    /** A call without an arrival is left out unless it is known to be over target. */
    overTargetShare: getRatio(overTargetCount, arrivalCount + overTargetWithoutArrivalCount),
    /** Of the calls that were not cancelled. */
    arrivalShare: getRatio(arrivalCount, callCount - cancelledCount),
  };
}
export type CallFigures = ReturnType<typeof summarizeFigures>;

function summarizeReasons({ byReason }: TypeTotals) {
  const rows = REASON_CATEGORIES.flatMap((reason) => {
    const figures = byReason[reason];
    if (figures === undefined) return [];
    const arriveMedianSeconds = getPercentileSeconds(figures.arriveHistogram, 50);
    return { reason, callCount: figures.callCount, arriveMedianSeconds };
  });
  return orderBy(rows, ['callCount'], ['desc']);
}

function findPeakHour(countByHour: Counts): number | null {
  const hours = HOURS.filter((hour) => hour in countByHour);
  return maxBy(hours, (hour) => countByHour[hour] ?? 0) ?? null;
}

/**
 * The figures of any number of totals. One without a denominator is null, never zero. `type`
 * selects calls, and leaves help requests and alerts as they are.
 */
export function summarizeTotals(addends: Totals[], type: ChainType | null = null) {
  const { byType, helpCountByLevel, ...staffing } = sumTrees(EMPTY_TOTALS, addends);
  const types = type === null ? CHAIN_TYPES : [type];
  const calls = sumTrees(EMPTY_TYPE_TOTALS, compact(types.map((item) => byType[item])));
  const { day, night } = calls.byDayPart;
  return {
    ...summarizeFigures(sumTrees(EMPTY_FIGURES, compact([day, night]))),
    day: summarizeFigures(day),
    night: summarizeFigures(night),
    callCountByHour: HOURS.map((hour) => calls.callCountByHour[hour] ?? 0),
    /** The hour of the day with the most calls over target. */
    overTargetPeakHour: findPeakHour(calls.overTargetCountByHour),
    /** The most frequent first. */
    reasons: summarizeReasons(calls),
    helpCount: sumCounts(helpCountByLevel),
    helpCountByLevel,
    alertsPerNurseHour: getRatio(staffing.nurseAlertCount, staffing.nurseMinutes / 60),
  };
}
export type Summary = ReturnType<typeof summarizeTotals>;
