// Each function takes the occurrences of one person.
import { compact, maxBy, uniq } from 'es-toolkit';
import type { Staff } from '../model/staff';
import { isRunning, listBoundaries, type Occurrence } from './occurrences';
import { isOnShiftIn } from './shiftStatus';

export function findLatestTime(times: (Date | null | undefined)[]): Date | null {
  return maxBy(compact(times), (time) => time.getTime()) ?? null;
}

/** The latest change that is not yet applied: a start or end from `dueAt` on, or an earlier edit. */
export function findPendingChangeTime(
  { scheduleChangedAt }: Staff,
  occurrences: Occurrence[],
  dueAt: Date,
  now: Date,
): Date | null {
  const lastBoundary = listBoundaries(occurrences).findLast((time) => dueAt <= time && time <= now);
  return findLatestTime([scheduleChangedAt, lastBoundary]);
}

/**
 * An edit that adds or removes a running shift counts as a change at that shift's start, so a
 * manual switch since then outranks it. Null if the same departments are running after the edit.
 */
export function findEditChangeTime(
  before: Occurrence[],
  after: Occurrence[],
  now: Date,
): Date | null {
  const listUnmatched = (occurrences: Occurrence[], others: Occurrence[]) =>
    occurrences.filter(
      (occurrence) =>
        isRunning(occurrence, now) &&
        !others.some(
          (other) => isRunning(other, now) && other.departmentId === occurrence.departmentId,
        ),
    );
  const changedOccurrences = [...listUnmatched(before, after), ...listUnmatched(after, before)];
  return findLatestTime(changedOccurrences.map(({ startsAt }) => startsAt));
}

export interface ScheduledStatus {
  /** Null means off shift. */
  departmentIds: string[] | null;
  /** The shift that the change starts, for the reminder. */
  startedOccurrence: Occurrence | undefined;
}

/**
 * Decides from the shifts that are running now, not from each boundary in turn, so that downtime
 * ends in the current state. Null if a manual switch is newer than `changedAt`.
 */
export function decideScheduledStatus(
  staff: Staff,
  occurrences: Occurrence[],
  changedAt: Date,
  now: Date,
): ScheduledStatus | null {
  const hasSwitchedSince = (time: Date) =>
    staff.shiftSwitchedAt !== null && staff.shiftSwitchedAt >= time;
  if (hasSwitchedSince(changedAt)) return null;

  const activeOccurrences = occurrences.filter(
    (occurrence) =>
      isRunning(occurrence, now) &&
      (isOnShiftIn(staff, occurrence.departmentId) || !hasSwitchedSince(occurrence.startsAt)),
  );
  const departmentIds = uniq(activeOccurrences.map(({ departmentId }) => departmentId));
  return {
    departmentIds: departmentIds.length > 0 ? departmentIds : null,
    startedOccurrence: activeOccurrences.find(({ startsAt }) => startsAt >= changedAt),
  };
}
