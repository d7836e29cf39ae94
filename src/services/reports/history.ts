import { addCalendarDays, getDayStart, type DayRange } from '../../../domain/calendarDays';
import type { ChainType } from '../../../domain/model/chain';
import type { Hospital } from '../../../domain/model/hospital';
import { callRecordSchema, type CallRecord } from '../../../domain/model/report';
import { fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import type { PageRange } from '../pageRange';

/** Null matches everything, and the rules allow a null department only to an administrator. */
export interface HistoryFilter {
  departmentId: string | null;
  room: { id: string; label: string } | null;
  range: DayRange | null;
  type: ChainType | null;
  isOverTarget: boolean;
}

/** Newest first. The id orders records of the same millisecond, so no page skips or repeats one. */
export function fetchHistoryPage(
  { id: hospitalId, timeZone }: Hospital,
  { departmentId, room, range, type, isOverTarget }: HistoryFilter,
  { after, size, timeoutMs }: PageRange<CallRecord>,
): Promise<CallRecord[]> {
  const where: QuerySpec<CallRecord>['where'] = [];
  if (departmentId !== null) where.push(['departmentId', '==', departmentId]);
  if (room !== null) where.push(['roomId', '==', room.id]);
  if (type !== null) where.push(['type', '==', type]);
  if (isOverTarget) where.push(['isOverTarget', '==', true]);
  if (range !== null) {
    where.push(['calledAt', '>=', getDayStart(range.firstDay, timeZone)]);
    where.push(['calledAt', '<', getDayStart(addCalendarDays(range.lastDay, 1), timeZone)]);
  }
  const spec: QuerySpec<CallRecord> = {
    path: getHospitalPath(hospitalId, 'callRecords'),
    schema: callRecordSchema,
    where,
    orderBy: [
      ['calledAt', 'desc'],
      ['id', 'desc'],
    ],
    startAfter: after && [after.calledAt, after.id],
    limit: size,
  };
  return fetchQuery(spec, { timeoutMs });
}
