import type { Staff } from '../../../domain/model/staff';
import { readDocument, type HospitalCollections } from './collections';

/** Omits the ids of people who are not active. */
export async function readActiveStaff(
  { staff }: HospitalCollections,
  staffIds: string[],
): Promise<Staff[]> {
  const members = await Promise.all(staffIds.map((staffId) => readDocument(staff.doc(staffId))));
  return members.filter((member): member is Staff => member?.status === 'active');
}
