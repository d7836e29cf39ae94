import { orderBy, uniqBy } from 'es-toolkit';
import { addCalendarDays, getDayStart, type Day } from '../../../domain/calendarDays';
import type { Hospital } from '../../../domain/model/hospital';
import {
  LOG_ACTIONS,
  logEntrySchema,
  type LogCategory,
  type LogEntry,
} from '../../../domain/model/logEntry';
import { fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import type { PageRange } from '../pageRange';

/** Null matches everything. Days are inclusive and in the hospital's time zone. */
export interface LogFilter {
  firstDay: Day | null;
  lastDay: Day | null;
  category: LogCategory | null;
  /** The entry's actor or its subject, as in a shift that the schedule starts. */
  staffId: string | null;
  departmentId: string | null;
}

export const EMPTY_LOG_FILTER: LogFilter = {
  firstDay: null,
  lastDay: null,
  category: null,
  staffId: null,
  departmentId: null,
};

export function countActiveFilters(filter: LogFilter): number {
  return Object.values(filter).filter((value) => value !== null).length;
}

type Conditions = NonNullable<QuerySpec<LogEntry>['where']>;

/** Newest first. The id orders entries of the same millisecond, so no page skips or repeats one. */
function buildLogQuery(
  { id: hospitalId, timeZone }: Hospital,
  { firstDay, lastDay, category, departmentId }: LogFilter,
  { after, size }: PageRange<LogEntry>,
  staffConditions: Conditions,
): QuerySpec<LogEntry> {
  const where = [...staffConditions];
  if (category !== null) where.push(['action', 'in', LOG_ACTIONS[category]]);
  if (departmentId !== null) where.push(['departmentId', '==', departmentId]);
  if (firstDay !== null) where.push(['at', '>=', getDayStart(firstDay, timeZone)]);
  if (lastDay !== null) where.push(['at', '<', getDayStart(addCalendarDays(lastDay, 1), timeZone)]);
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

export async function fetchLogPage(
  hospital: Hospital,
  filter: LogFilter,
  range: PageRange<LogEntry>,
): Promise<LogEntry[]> {
  const fetchEntries = (staffConditions: Conditions) =>
    fetchQuery(buildLogQuery(hospital, filter, range, staffConditions), {
      timeoutMs: range.timeoutMs,
    });
  if (filter.staffId === null) return fetchEntries([]);

  const pages = await Promise.all([
    fetchEntries([['actorId', '==', filter.staffId]]),
    fetchEntries([['targetId', '==', filter.staffId]]),
  ]);
  const entries = uniqBy(pages.flat(), ({ id }) => id);
  return orderBy(entries, ['at', 'id'], ['desc', 'desc']).slice(0, range.size);
}

/** The acceptance of a real call or of a test call. */
export function buildFirstAcceptanceQuery(hospitalId: string): QuerySpec<LogEntry> {
  const path = getHospitalPath(hospitalId, 'logEntries');
  return {
    path,
    schema: logEntrySchema,
    where: [['action', 'in', ['call_accepted', 'room_tested']]],
    limit: 1,
  };
}
