import { getLocalHour } from '../calendarDays';
import type { ReasonKey } from '../model/call';
import type { CallRecord, Totals } from '../model/report';
import { createHistogram } from './histogram';

/** The day lasts from its first hour until the night's, in the hospital's time zone. */
export const DAY_START_HOUR = 7;
export const NIGHT_START_HOUR = 19;

export type DayPart = 'day' | 'night';
export type ReasonCategory = ReasonKey | 'emergency';

export const EMPTY_TOTALS: Totals = {
  byType: {},
  helpCountByLevel: {},
  nurseAlertCount: 0,
  nurseMinutes: 0,
};

export function getDayPart(hour: number): DayPart {
  return hour >= DAY_START_HOUR && hour < NIGHT_START_HOUR ? 'day' : 'night';
}

export function getReasonCategory({ type, reasonKey }: CallRecord): ReasonCategory {
  return type === 'emergency' ? 'emergency' : (reasonKey ?? 'other');
}

interface CountTree {
  [key: string]: number | CountTree | undefined;
}

function addInto(target: CountTree, source: CountTree): void {
  for (const [key, value = 0] of Object.entries(source)) {
    if (typeof value === 'number') target[key] = ((target[key] as number | undefined) ?? 0) + value;
    else addInto((target[key] ??= {}) as CountTree, value);
  }
}

/** Adds the numbers that have the same path in `zero` and `addends`, into a new object. */
export function sumTrees<Tree extends CountTree>(zero: Tree, addends: Partial<Tree>[]): Tree {
  const sum = {};
  for (const addend of [zero, ...addends]) addInto(sum, addend);
  return sum as Tree;
}

/** What one record adds. A cancelled call adds no duration. */
export function buildRecordTotals(record: CallRecord, timeZone: string): Totals {
  const hour = getLocalHour(record.calledAt, timeZone);
  const arriveHistogram = createHistogram(record.arriveSeconds);
  const figures = {
    callCount: 1,
    cancelledCount: Number(record.isCancelled),
    overTargetCount: Number(record.isOverTarget),
    overTargetWithoutArrivalCount: Number(record.isOverTarget && record.arriveSeconds === null),
    acceptHistogram: createHistogram(record.isCancelled ? null : record.acceptSeconds),
    arriveHistogram,
  };
  const typeTotals = {
    byDayPart: { [getDayPart(hour)]: figures },
    byReason: { [getReasonCategory(record)]: { callCount: 1, arriveHistogram } },
    callCountByHour: { [hour]: 1 },
    overTargetCountByHour: record.isOverTarget ? { [hour]: 1 } : {},
  };
  return { ...EMPTY_TOTALS, byType: { [record.type]: typeTotals } };
}
