import type { Staff } from '../../../domain/model/staff';
import { parseValidDocuments, type HospitalCollections } from './collections';

/** Omits the ids of people who are not active. */
export async function readActiveStaff(
  { staff }: HospitalCollections,
  staffIds: string[],
): Promise<Staff[]> {
  const snapshots = await Promise.all(staffIds.map((staffId) => staff.doc(staffId).get()));
  return parseValidDocuments(snapshots).filter((member) => member.status === 'active');
}
