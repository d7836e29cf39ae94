import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { chunk, partition, uniqBy } from 'es-toolkit';
import { shiftSchema, type Shift } from '../../../domain/model/shift';
import { staffSchema, type Staff } from '../../../domain/model/staff';
import {
  getStartDayRange,
  listBoundaries,
  listOccurrences,
  type Occurrence,
} from '../../../domain/shifts/occurrences';
import { restrictSchedule } from '../../../domain/shifts/schedule';
import {
  decideScheduledStatus,
  findPendingChangeTime,
} from '../../../domain/shifts/scheduledStatus';
import { deliverAlerts, enqueueAlert, type NewAlert } from '../alerts/outbox';
import {
  getCollectionGroup,
  getHospitalCollections,
  readDocument,
  readRequiredDocument,
  readValidDocuments,
  reportInvalidDocument,
  type HospitalCollections,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { hasNotifiableDevice, writeShiftChange } from './changeShift';
import { getDueTime } from './scheduleChanges';
import { getShiftCollection, readScheduleDays } from './scheduleStore';

const CONCURRENT_STAFF_COUNT = 20;
/** How far a run reads dated shifts, back and ahead. A person with none in reach is due again then. */
const HORIZON_DAYS = 7;

type StaffKey = Pick<Staff, 'id' | 'hospitalId'>;
type DueStaff = StaffKey & Pick<Staff, 'onShift'>;

function buildReminder(staff: Staff, { startsAt }: Occurrence): NewAlert {
  return {
    hospitalId: staff.hospitalId,
    departmentId: null,
    recipients: [staff],
    payload: {
      alertId: `shift_${staff.id}_${startsAt.getTime()}`,
      kind: 'shift_start',
      callId: null,
      helpRequestId: null,
      type: 'regular',
      loud: false,
      roomLabel: null,
    },
  };
}

/** Also deletes the person's shifts in former departments, and clears the times of data format 1. */
async function readWeeklyShifts(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  staffId: string,
  departmentIds: string[],
): Promise<Shift[]> {
  const shifts = getShiftCollection(collections);
  const [currentShifts, formerShifts] = partition(
    await transaction.query(shifts.where('staffId', '==', staffId)),
    ({ departmentId }) => departmentIds.includes(departmentId),
  );
  for (const { id } of formerShifts) transaction.delete(shifts.doc(id));
  for (const { id, nextBoundaryAt } of currentShifts) {
    if (nextBoundaryAt !== null) transaction.update(shifts.doc(id), { nextBoundaryAt: null });
  }
  return currentShifts;
}

/** Every edit and manual switch writes the staff document, so each conflicts with this commit. */
async function writeScheduledStatus(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  { id, hospitalId }: StaffKey,
) {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const reference = collections.staff.doc(id);
  // Read first, so that the schedule below is at least as new.
  const staff = await transaction.get(reference);
  const [{ timeZone }, weeklyShifts] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readWeeklyShifts(transaction, collections, id, staff?.departmentIds ?? []),
  ]);
  if (staff === undefined) return [];

  const now = dependencies.getCurrentTime();
  const dueAt = max([getDueTime(staff, weeklyShifts, now), subDays(now, HORIZON_DAYS)]);
  const horizon = addDays(now, HORIZON_DAYS);
  const dayRange = getStartDayRange(dueAt, horizon, timeZone);
  const days = await readScheduleDays(collections, staff.departmentIds, dayRange);
  const schedule = restrictSchedule({ weeklyShifts, days }, [id]);
  const occurrences = listOccurrences(schedule, dayRange, timeZone);
  const scheduleDueAt = min([horizon, ...listBoundaries(occurrences).filter((time) => time > now)]);
  const staffChanges = { scheduleDueAt, scheduleChangedAt: null };

  const changedAt = findPendingChangeTime(staff, occurrences, dueAt, now);
  const status = changedAt && decideScheduledStatus(staff, occurrences, changedAt, now);
  if (status === null || staff.status !== 'active') {
    transaction.update(reference, staffChanges);
    return [];
  }

  const { departmentIds, startedOccurrence } = status;
  const reminders = startedOccurrence
    ? [enqueueAlert(transaction, dependencies, buildReminder(staff, startedOccurrence))]
    : [];
  if (departmentIds && !staff.onShift && !(await hasNotifiableDevice(collections, staff))) {
    // The start stays pending. Without any device it waits for `registerDevice` to make it due.
    transaction.update(reference, {
      scheduleDueAt: staff.pushTokens.length > 0 ? dueAt : scheduleDueAt,
      scheduleChangedAt: changedAt,
    });
    return reminders;
  }
  const change = { departmentIds, actor: null, staffChanges };
  return [...reminders, ...(await writeShiftChange(transaction, dependencies, staff, change))];
}

/**
 * Starts commit before ends, so that a released call finds the incoming shift and not an unstaffed
 * department. One person's failure does not stop the others.
 */
export async function applySchedules(
  dependencies: ServerDependencies,
  staffList: DueStaff[],
): Promise<void> {
  const errors: unknown[] = [];
  const phases = partition(staffList, ({ onShift }) => !onShift);
  for (const group of phases.flatMap((phase) => chunk(phase, CONCURRENT_STAFF_COUNT))) {
    await Promise.all(
      group.map((staff) =>
        runOptimisticTransaction(dependencies.database, (transaction) =>
          writeScheduledStatus(transaction, dependencies, staff),
        )
          .then((pendingSends) => deliverAlerts(dependencies, pendingSends))
          .catch((error: unknown) => errors.push(error)),
      ),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `The shifts of ${errors.length} staff members stay due`);
  }
}

/** In data format 1 the shift is due, not its person, who may no longer exist. */
async function readShiftStaff(
  { database }: ServerDependencies,
  { hospitalId, staffId: id }: Shift,
): Promise<DueStaff> {
  const reference = getHospitalCollections(database, hospitalId).staff.doc(id);
  const staff = await readDocument(reference).catch(reportInvalidDocument);
  return staff ?? { hospitalId, id, onShift: false };
}

/** Applies every shift start, end and edit that is due. */
export async function runShiftJob(dependencies: ServerDependencies): Promise<void> {
  const { database } = dependencies;
  const now = dependencies.getCurrentTime();
  const [dueStaff, dueShifts] = await Promise.all([
    readValidDocuments(
      getCollectionGroup(database, 'staff', staffSchema).where('scheduleDueAt', '<=', now),
    ),
    readValidDocuments(
      getCollectionGroup(database, 'shifts', shiftSchema).where('nextBoundaryAt', '<=', now),
    ),
  ]);
  const shiftStaff = await Promise.all(
    dueShifts.map((shift) => readShiftStaff(dependencies, shift)),
  );
  await applySchedules(
    dependencies,
    uniqBy([...dueStaff, ...shiftStaff], ({ hospitalId, id }) => `${hospitalId}/${id}`),
  );
}
