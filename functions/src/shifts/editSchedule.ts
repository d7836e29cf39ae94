import { mapValues, uniq, uniqBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { DayRange } from '../../../domain/calendarDays';
import { applyEdit } from '../../../domain/edits';
import { RequestError } from '../../../domain/errors';
import type { LogAction, LogChange } from '../../../domain/model/logEntry';
import type { ScheduleDay, Shift, ShiftSlot } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import {
  compareSlots,
  getTimeRangeKey,
  listSlotShifts,
  restrictSchedule,
  type Schedule,
} from '../../../domain/shifts/schedule';
import { listChanges, logAction } from '../core/activityLog';
import { requireDepartmentManager, type StaffContext } from '../core/authorization';
import { readQuery, readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { getRecentDayRange, markScheduleChanges } from './scheduleChanges';
import { getShiftCollection, readScheduleDays } from './scheduleStore';
import { applySchedules } from './shiftJob';

/** Slots by weekday or by date. */
type SlotTable = Record<string, ShiftSlot[]>;

interface StoredSchedule {
  weeklyShifts: Shift[];
  days: ScheduleDay[];
}

export interface ScheduleEdit {
  departmentId: string;
  /** The dates whose documents the edit needs. */
  dayRange?: DayRange;
  expected: Record<string, unknown>;
  /** The affected weekdays or dates, read from the schedule before and after the edit. */
  getSlots(schedule: Schedule): SlotTable;
  /** Returns the new schedule. `visibleSchedule` has only the department's active members. */
  write(
    transaction: OptimisticTransaction,
    storedSchedule: StoredSchedule,
    visibleSchedule: Schedule,
  ): Schedule | Promise<Schedule>;
  action: LogAction;
  /** `changes` has one entry for each changed weekday or date, with its key as `field`. */
  mapLogChanges?(changes: LogChange[]): LogChange[];
}

async function requireMembers(context: StaffContext, staffIds: string[], members: Staff[]) {
  const outsiderId = staffIds.find((staffId) => !members.some(({ id }) => id === staffId));
  if (outsiderId === undefined) return;
  const { displayName } = await readRequiredDocument(context.collections.staff.doc(outsiderId));
  throw new RequestError(
    'staff_not_in_department',
    `Staff member ${outsiderId} is not an active member of the department`,
    { name: displayName },
  );
}

function describeSlots(slotTable: SlotTable, members: Staff[]): Record<string, string[]> {
  const namesById = new Map(members.map(({ id, displayName }) => [id, displayName]));
  return mapValues(slotTable, (slots) =>
    listSlotShifts(slots)
      .map((shift) => `${getTimeRangeKey(shift)} ${namesById.get(shift.staffId)}`)
      .sort(),
  );
}

/** Checks, stores and logs an edit of a department's schedule, and applies it to running shifts. */
export async function editSchedule(context: StaffContext, edit: ScheduleEdit): Promise<void> {
  const { collections } = context;
  const { departmentId, dayRange, expected } = edit;
  requireDepartmentManager(context, departmentId);

  const changedStaff = await runConfigurationTransaction(context, async (transaction) => {
    const { timeZone } = await readRequiredDocument(collections.hospital);
    const now = context.getCurrentTime();
    const [department, members, weeklyShifts, recentDays, editedDays] = await Promise.all([
      readRequiredDocument(collections.departments.doc(departmentId)),
      transaction.query(
        collections.staff
          .where('status', '==', 'active')
          .where('departmentIds', 'array-contains', departmentId),
      ),
      readQuery(getShiftCollection(collections).where('departmentId', '==', departmentId)),
      readScheduleDays(collections, [departmentId], getRecentDayRange(now, timeZone)),
      dayRange ? readScheduleDays(collections, [departmentId], dayRange) : [],
    ]);
    const before = { weeklyShifts, days: uniqBy([...recentDays, ...editedDays], ({ id }) => id) };
    const visibleSchedule = restrictSchedule(
      before,
      members.map(({ id }) => id),
    );
    const after = await edit.write(transaction, before, visibleSchedule);

    const oldSlots = edit.getSlots(visibleSchedule);
    const newSlots = edit.getSlots(after);
    applyEdit<SlotTable>(oldSlots, Object.assign({ expected }, newSlots));
    const staffIds = uniq(
      Object.entries(newSlots).flatMap(
        ([key, slots]) => compareSlots(oldSlots[key] ?? [], slots).staffIds,
      ),
    );
    await requireMembers(context, staffIds, members);

    const changes = listChanges(describeSlots(oldSlots, members), describeSlots(newSlots, members));
    if (changes.length > 0) {
      logAction(transaction, context, {
        action: edit.action,
        targetId: departmentId,
        targetLabel: department.name,
        departmentId,
        changes: edit.mapLogChanges?.(changes) ?? changes,
      });
    }
    return markScheduleChanges(
      transaction,
      collections,
      members.filter(({ id }) => staffIds.includes(id)),
      { before: { ...before, timeZone }, after: { ...after, timeZone } },
      now,
    );
  });
  // The edit is stored, and the job's next run repeats whatever fails here.
  await applySchedules(context, changedStaff).catch((error: unknown) =>
    logger.error(`A schedule edit of department ${departmentId} is not yet applied`, error),
  );
}
