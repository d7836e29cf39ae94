import { addCalendarDays, getDayStart } from '../../../domain/calendarDays';
import type { Hospital } from '../../../domain/model/hospital';
import { callRecordSchema, type CallRecord } from '../../../domain/model/report';
import { getPreviousRange } from '../../../domain/reports/periods';
import {
  listReportPeriods,
  summarizeReport,
  type ReportScope,
} from '../../../domain/reports/report';
import { fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import { fetchCompleteness } from './completeness';
import { fetchPeriodTotals } from './totals';

const LONGEST_WAIT_COUNT = 5;

/** Firestore walks the index from the longest wait until it has enough calls of the range. */
async function fetchLongestWaits({ id, timeZone }: Hospital, scope: ReportScope) {
  const { range, departmentId, type } = scope;
  const where: QuerySpec<CallRecord>['where'] = [
    ['calledAt', '>=', getDayStart(range.firstDay, timeZone)],
    ['calledAt', '<', getDayStart(addCalendarDays(range.lastDay, 1), timeZone)],
  ];
  if (departmentId !== null) where.push(['departmentId', '==', departmentId]);
  if (type !== null) where.push(['type', '==', type]);
  const records = await fetchQuery({
    path: getHospitalPath(id, 'callRecords'),
    schema: callRecordSchema,
    where,
    orderBy: [
      ['arriveSeconds', 'desc'],
      ['calledAt', 'desc'],
    ],
    limit: LONGEST_WAIT_COUNT,
  });
  return records.filter(({ arriveSeconds }) => arriveSeconds !== null);
}

export async function fetchReport(hospital: Hospital, scope: ReportScope) {
  const previousRange = getPreviousRange(scope.range);
  const [periodTotals, longestWaits, getCompleteness] = await Promise.all([
    fetchPeriodTotals(hospital.id, scope.departmentId, listReportPeriods(scope.range)),
    fetchLongestWaits(hospital, scope),
    fetchCompleteness(hospital, previousRange.firstDay),
  ]);
  const { current, previous, trend } = summarizeReport(periodTotals, scope);
  return {
    ...scope,
    current,
    /** Null if calls of the previous period may be missing. */
    previous: getCompleteness(previousRange).isComplete ? previous : null,
    trend,
    longestWaits,
    completeness: getCompleteness(scope.range),
  };
}
export type Report = Awaited<ReturnType<typeof fetchReport>>;

export function hasActivity({ current }: Report): boolean {
  return current.callCount + current.helpCount > 0;
}
