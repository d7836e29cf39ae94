import { chunk, partition, uniq, uniqBy } from 'es-toolkit';
import { shiftSchema, type Shift } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { findRunningOccurrence, type Occurrence } from '../../../domain/shifts/occurrences';
import { deliverAlerts, enqueueAlert, type NewAlert } from '../alerts/outbox';
import {
  getCollectionGroup,
  getHospitalCollections,
  readValidDocuments,
  readRequiredDocument,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { advanceBoundaries, getShiftCollection } from './boundaries';
import { hasNotifiableDevice, writeShiftChange } from './changeShift';

const CONCURRENT_STAFF_COUNT = 20;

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

/**
 * Decides from the shifts that are running now, not from each boundary in turn. After downtime a
 * person therefore ends up in the current state, with no reminder for a shift that is over.
 */
async function applyDueBoundaries(
  dependencies: ServerDependencies,
  { hospitalId, staffId }: Pick<Shift, 'hospitalId' | 'staffId'>,
): Promise<void> {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const shiftCollection = getShiftCollection(collections);

  const pendingSends = await runOptimisticTransaction(
    dependencies.database,
    async (transaction) => {
      const [{ timeZone }, staff, allShifts] = await Promise.all([
        readRequiredDocument(collections.hospital),
        transaction.get(collections.staff.doc(staffId)),
        transaction.query(shiftCollection.where('staffId', '==', staffId)),
      ]);
      const now = dependencies.getCurrentTime();
      const getOccurrence = (shift: Shift) => findRunningOccurrence(shift, timeZone, now);

      const [shifts, formerDepartmentShifts] = partition(
        allShifts,
        (shift) => staff?.departmentIds.includes(shift.departmentId) ?? false,
      );
      for (const { id } of formerDepartmentShifts) transaction.delete(shiftCollection.doc(id));

      const dueShifts = shifts.filter((shift) => shift.nextBoundaryAt <= now);
      const advanceDueShifts = () =>
        advanceBoundaries(transaction, collections, dueShifts, timeZone, now);
      const startedOccurrence = dueShifts.map(getOccurrence).find(Boolean);
      const hasEnded = dueShifts.length > 0 && !shifts.some(getOccurrence);
      if (staff?.status !== 'active' || !(startedOccurrence || hasEnded)) {
        advanceDueShifts();
        return [];
      }

      // One commit with the boundaries, so it conflicts with a concurrent manual switch.
      const reminders = startedOccurrence
        ? [enqueueAlert(transaction, dependencies, buildReminder(staff, startedOccurrence))]
        : [];
      // The start stays due, so that someone who signs in late still goes on shift.
      if (!hasEnded && !staff.onShift && !(await hasNotifiableDevice(collections, staff))) {
        return reminders;
      }
      advanceDueShifts();
      const runningIds = uniq(shifts.filter(getOccurrence).map((shift) => shift.departmentId));
      const change = { departmentIds: hasEnded ? null : runningIds, actor: null };
      return [...reminders, ...(await writeShiftChange(transaction, dependencies, staff, change))];
    },
  );
  await deliverAlerts(dependencies, pendingSends);
}

/** Applies every shift start and end that is due. One person's failure does not stop the others. */
export async function runShiftJob(dependencies: ServerDependencies): Promise<void> {
  const dueShifts = await readValidDocuments(
    getCollectionGroup(dependencies.database, 'shifts', shiftSchema).where(
      'nextBoundaryAt',
      '<=',
      dependencies.getCurrentTime(),
    ),
  );
  const dueStaff = uniqBy(dueShifts, ({ hospitalId, staffId }) => `${hospitalId}/${staffId}`);

  const errors: unknown[] = [];
  for (const group of chunk(dueStaff, CONCURRENT_STAFF_COUNT)) {
    await Promise.all(
      group.map((shift) =>
        applyDueBoundaries(dependencies, shift).catch((error: unknown) => errors.push(error)),
      ),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `The shifts of ${errors.length} staff members stay due`);
  }
}
