import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import {
  LOG_ACTIONS,
  logEntrySchema,
  type LogCategory,
  type LogEntry,
} from '../../../domain/model/logEntry';
import { fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

export const LOG_PAGE_SIZE = 50;

/** Null matches everything. Days are inclusive and in the device's time zone. */
export interface LogFilter {
  firstDay: Date | null;
  lastDay: Date | null;
  category: LogCategory | null;
  actorId: string | null;
  departmentId: string | null;
}

export const EMPTY_LOG_FILTER: LogFilter = {
  firstDay: null,
  lastDay: null,
  category: null,
  actorId: null,
  departmentId: null,
};

export function countActiveFilters(filter: LogFilter): number {
  return Object.values(filter).filter((value) => value !== null).length;
}

interface PageRange {
  /** The last entry of the previous page. */
  after?: LogEntry;
  size: number;
}

/** Newest first. The id orders entries of the same millisecond, so no page skips or repeats one. */
function buildLogQuery(
  hospitalId: string,
  { firstDay, lastDay, category, actorId, departmentId }: LogFilter,
  { after, size }: PageRange,
): QuerySpec<LogEntry> {
  const where: NonNullable<QuerySpec<LogEntry>['where']> = [];
  if (category !== null) where.push(['action', 'in', LOG_ACTIONS[category]]);
  if (actorId !== null) where.push(['actorId', '==', actorId]);
  if (departmentId !== null) where.push(['departmentId', '==', departmentId]);
  if (firstDay !== null) where.push(['at', '>=', startOfDay(firstDay)]);
  if (lastDay !== null) where.push(['at', '<', startOfDay(addDays(lastDay, 1))]);
  return {
    path: getHospitalPath(hospitalId, 'logEntries'),
    schema: logEntrySchema,
    where,
    orderBy: [
      ['at', 'desc'],
      ['id', 'desc'],
    ],
    startAfter: after && [after.at, after.id],
    limit: size,
  };
}

export function fetchLogPage(
  hospitalId: string,
  filter: LogFilter,
  range: PageRange,
  timeoutMs?: number,
): Promise<LogEntry[]> {
  return fetchQuery(buildLogQuery(hospitalId, filter, range), { timeoutMs });
}

export function buildFirstAcceptanceQuery(hospitalId: string): QuerySpec<LogEntry> {
  const path = getHospitalPath(hospitalId, 'logEntries');
  return { path, schema: logEntrySchema, where: [['action', '==', 'call_accepted']], limit: 1 };
}
