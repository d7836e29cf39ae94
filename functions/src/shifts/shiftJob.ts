import { chunk, partition, uniqBy } from 'es-toolkit';
import { shiftSchema, type Shift } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { findRunningOccurrence, type Occurrence } from '../../../domain/shifts/occurrences';
import { deliverAlert, enqueueAlert, type NewAlert } from '../alerts/outbox';
import {
  getCollectionGroup,
  getHospitalCollections,
  readDocument,
  readValidDocuments,
  readRequiredDocument,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { advanceBoundaries, getShiftCollection } from './boundaries';
import { changeShift } from './changeShift';

const CONCURRENT_STAFF_COUNT = 20;

function createReminder(staff: Staff, { startsAt }: Occurrence): NewAlert {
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

  const reminder = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const [{ timeZone }, staff, allShifts] = await Promise.all([
      readRequiredDocument(collections.hospital),
      readDocument(collections.staff.doc(staffId)),
      transaction.query(shiftCollection.where('staffId', '==', staffId)),
    ]);
    const now = dependencies.getCurrentTime();
    const findRunning = (shift: Shift) => findRunningOccurrence(shift, timeZone, now);

    const [shifts, formerDepartmentShifts] = partition(
      allShifts,
      (shift) => staff?.departmentIds.includes(shift.departmentId) ?? false,
    );
    for (const { id } of formerDepartmentShifts) transaction.delete(shiftCollection.doc(id));

    const dueShifts = shifts.filter((shift) => shift.nextBoundaryAt <= now);
    const advanceDueShifts = () =>
      advanceBoundaries(transaction, collections, dueShifts, timeZone, now);
    if (dueShifts.length === 0 || staff?.status !== 'active') {
      advanceDueShifts();
      return null;
    }

    // changeShift is idempotent and commits first, so a crash here repeats it instead of losing it.
    const change = { hospitalId, staffId, actor: null };
    const startedOccurrence = dueShifts.map(findRunning).find(Boolean);
    if (startedOccurrence !== undefined) {
      const outcome = await changeShift(dependencies, { ...change, onShift: true });
      // The start stays due, so that someone who signs in late still goes on shift.
      if (outcome !== 'notifications_required') advanceDueShifts();
      return enqueueAlert(transaction, dependencies, createReminder(staff, startedOccurrence));
    }
    advanceDueShifts();
    if (!shifts.some(findRunning)) await changeShift(dependencies, { ...change, onShift: false });
    return null;
  });
  await deliverAlert(dependencies, reminder);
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
