import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { compact } from 'es-toolkit';
import { addCalendarDays, getLocalDay } from '../../../domain/calendarDays';
import type { Shift } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { getStartDayRange, listOccurrences } from '../../../domain/shifts/occurrences';
import { restrictSchedule, type Schedule } from '../../../domain/shifts/schedule';
import {
  findEditChangeTime,
  findLatestTime,
  findPendingChangeTime,
} from '../../../domain/shifts/scheduledStatus';
import { readQuery, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { getScheduleDays, getShiftCollection } from './scheduleStore';

/** The first start or end that the shift job has yet to apply, and at the latest `now`. */
export function getDueTime(staff: Staff, weeklyShifts: Shift[], now: Date): Date {
  const ownShifts = weeklyShifts.filter(({ staffId }) => staffId === staff.id);
  return min(
    compact([now, staff.scheduleDueAt, ...ownShifts.map((shift) => shift.nextBoundaryAt)]),
  );
}

/** The staff fields that make the job's next run look at a scheduled person again. */
export function buildRecheckFields({ scheduleDueAt }: Staff, now: Date) {
  return scheduleDueAt !== null && scheduleDueAt > now ? { scheduleDueAt: now } : {};
}

/** The dates that `markScheduleChanges` looks at. */
export function getRecentDayRange(now: Date, timeZone: string) {
  return getStartDayRange(subDays(now, 1), now, timeZone);
}

/**
 * Makes the people of `staffList`, who were read in `transaction`, due for the shift job. What the
 * edit does to their running shifts is stored with them, so it survives a crash after the commit.
 * Returns those whose shift may change now.
 */
export function markScheduleChanges(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  staffList: Staff[],
  versions: {
    before: Schedule & { weeklyShifts: Shift[]; timeZone: string };
    after: Schedule & { timeZone: string };
  },
  now: Date,
): Staff[] {
  const changedStaff: Staff[] = [];
  for (const staff of staffList) {
    const listOwnOccurrences = ({ timeZone, ...schedule }: typeof versions.after) =>
      listOccurrences(
        restrictSchedule(schedule, [staff.id]),
        getRecentDayRange(now, timeZone),
        timeZone,
      );
    const oldOccurrences = listOwnOccurrences(versions.before);
    const dueAt = getDueTime(staff, versions.before.weeklyShifts, now);
    const scheduleChangedAt = findLatestTime([
      findPendingChangeTime(staff, oldOccurrences, dueAt, now),
      findEditChangeTime(oldOccurrences, listOwnOccurrences(versions.after), now),
    ]);
    transaction.update(collections.staff.doc(staff.id), { scheduleDueAt: now, scheduleChangedAt });
    if (scheduleChangedAt !== null) changedStaff.push(staff);
  }
  return changedStaff;
}

/** Shifts keep their wall-clock times, so every scheduled person's next start or end moves. */
export async function markTimeZoneChange(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  timeZones: { before: string; after: string },
  now: Date,
): Promise<void> {
  const { firstDay } = getRecentDayRange(subDays(now, 1), timeZones.before);
  const lastDay = addCalendarDays(getLocalDay(now, timeZones.after), 1);
  const [weeklyShifts, days, allStaff] = await Promise.all([
    readQuery(getShiftCollection(collections)),
    readQuery(
      getScheduleDays(collections).where('day', '>=', firstDay).where('day', '<=', lastDay),
    ),
    transaction.query(collections.staff),
  ]);
  const weeklyStaffIds = new Set(weeklyShifts.map(({ staffId }) => staffId));
  const scheduledStaff = allStaff.filter(
    ({ id, scheduleDueAt }) => scheduleDueAt !== null || weeklyStaffIds.has(id),
  );
  const before = { weeklyShifts, days, timeZone: timeZones.before };
  const after = { weeklyShifts, days, timeZone: timeZones.after };
  markScheduleChanges(transaction, collections, scheduledStaff, { before, after }, now);
}
