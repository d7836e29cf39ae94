import type { CollectionReference } from 'firebase-admin/firestore';
import type { DayRange } from '../../../domain/calendarDays';
import {
  rosterCodesSchema,
  scheduleDaySchema,
  shiftSchema,
  type RosterCodes,
  type ScheduleDay,
  type Shift,
} from '../../../domain/model/shift';
import { getCollection, readQuery, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

export function getShiftCollection({ hospital }: HospitalCollections): CollectionReference<Shift> {
  return getCollection(hospital, 'shifts', shiftSchema);
}

export function getScheduleDays({
  hospital,
}: HospitalCollections): CollectionReference<ScheduleDay> {
  return getCollection(hospital, 'scheduleDays', scheduleDaySchema);
}

export function getRosterCodes({
  hospital,
}: HospitalCollections): CollectionReference<RosterCodes> {
  return getCollection(hospital, 'rosterCodes', rosterCodesSchema);
}

export async function readScheduleDays(
  collections: HospitalCollections,
  departmentIds: string[],
  { firstDay, lastDay }: DayRange,
): Promise<ScheduleDay[]> {
  if (departmentIds.length === 0) return [];
  return readQuery(
    getScheduleDays(collections)
      .where('departmentId', 'in', departmentIds)
      .where('day', '>=', firstDay)
      .where('day', '<=', lastDay),
  );
}

export async function deleteDepartmentSchedule(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  departmentId: string,
): Promise<void> {
  const [shifts, days] = [getShiftCollection(collections), getScheduleDays(collections)];
  for (const { id } of await readQuery(shifts.where('departmentId', '==', departmentId))) {
    transaction.delete(shifts.doc(id));
  }
  for (const { id } of await readQuery(days.where('departmentId', '==', departmentId))) {
    transaction.delete(days.doc(id));
  }
  transaction.delete(getRosterCodes(collections).doc(departmentId));
}
