import type { CollectionReference } from 'firebase-admin/firestore';
import { shiftSchema, type Shift } from '../../../domain/model/shift';
import { findRunningOccurrence, getNextBoundary } from '../../../domain/shifts/occurrences';
import type { StaffContext } from '../core/authorization';
import { getCollection, readRequiredDocument, type HospitalCollections } from '../core/collections';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

export function getShiftCollection({ hospital }: HospitalCollections): CollectionReference<Shift> {
  return getCollection(hospital, 'shifts', shiftSchema);
}

/** For a new or moved shift. One that is already running is due at once, so that the job starts it. */
export function getFirstBoundary(
  shift: Omit<Shift, 'nextBoundaryAt'>,
  timeZone: string,
  now: Date,
): Date {
  return findRunningOccurrence(shift, timeZone, now) ? now : getNextBoundary(shift, timeZone, now);
}

export function advanceBoundaries(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  shifts: Shift[],
  timeZone: string,
  now: Date,
): void {
  for (const shift of shifts) {
    transaction.update(getShiftCollection(collections).doc(shift.id), {
      nextBoundaryAt: getNextBoundary(shift, timeZone, now),
    });
  }
}

/** Keeps a late run of the shift job from undoing a manual switch made after the boundary. */
export async function skipDueBoundaries(
  { database, collections, getCurrentTime }: StaffContext,
  staffId: string,
): Promise<void> {
  await runOptimisticTransaction(database, async (transaction) => {
    const now = getCurrentTime();
    const shifts = await transaction.query(
      getShiftCollection(collections).where('staffId', '==', staffId),
    );
    const dueShifts = shifts.filter((shift) => shift.nextBoundaryAt <= now);
    if (dueShifts.length === 0) return;
    const { timeZone } = await readRequiredDocument(collections.hospital);
    advanceBoundaries(transaction, collections, dueShifts, timeZone, now);
  });
}
