import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { addCalendarDays, getDayStart, type DayRange } from '../../../domain/calendarDays';
import { DATA_FORMAT_VERSION, type Hospital } from '../../../domain/model/hospital';
import { callRecordSchema, type CallRecord, type TotalsStatus } from '../../../domain/model/report';
import { getPreviousRange } from '../../../domain/reports/periods';
import {
  listReportPeriods,
  summarizeReport,
  type ReportScope,
} from '../../../domain/reports/report';
import { fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import { getServerTime } from '../serverClock';
import { fetchPeriodTotals, fetchTotalsStatus } from './totals';

const LONGEST_WAIT_COUNT = 5;
const MAX_STATUS_AGE_MINUTES = 60;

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

/** True while the totals job fails, or an upgrade has yet to hand it the older calls. */
function isCountingBehind(hospital: Hospital, status: TotalsStatus | null): boolean {
  const lastRunTime = status?.staffingSampledAt ?? hospital.createdAt;
  const isStale = differenceInMinutes(getServerTime(), lastRunTime) > MAX_STATUS_AGE_MINUTES;
  return isStale || hospital.dataFormatVersion < DATA_FORMAT_VERSION;
}

export async function fetchReport(hospital: Hospital, scope: ReportScope) {
  const [periodTotals, longestWaits, status] = await Promise.all([
    fetchPeriodTotals(hospital.id, scope.departmentId, listReportPeriods(scope.range)),
    fetchLongestWaits(hospital, scope),
    fetchTotalsStatus(hospital.id),
  ]);
  const { current, previous, trend } = summarizeReport(periodTotals, scope);
  const isComplete = ({ firstDay }: DayRange) =>
    status !== null && getDayStart(firstDay, hospital.timeZone) >= status.completeFrom;
  return {
    ...scope,
    current,
    /** Null if calls of the previous period may be missing. */
    previous: isComplete(getPreviousRange(scope.range)) ? previous : null,
    trend,
    longestWaits,
    isCountingBehind: isCountingBehind(hospital, status),
    /** Set if calls of the range may be missing before this time. */
    completeFrom: isComplete(scope.range) ? null : (status?.completeFrom ?? null),
  };
}
export type Report = Awaited<ReturnType<typeof fetchReport>>;

export function hasActivity({ current }: Report): boolean {
  return current.callCount + current.helpCount > 0;
}
