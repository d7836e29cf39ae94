import { RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import type { HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

export function queryActiveAdmins(
  transaction: OptimisticTransaction,
  { staff }: HospitalCollections,
): Promise<Staff[]> {
  return transaction.query(staff.where('isAdmin', '==', true).where('status', '==', 'active'));
}

/**
 * Call before `staffId` stops being an active administrator. The commit then depends on another
 * administrator's document, so two administrators cannot remove each other at the same time.
 */
export async function requireAnotherAdmin(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  staffId: string,
): Promise<void> {
  const admins = await queryActiveAdmins(transaction, collections);
  // An imported administrator without a password cannot sign in.
  const otherAdmin = admins.find(({ id, activation }) => id !== staffId && activation === null);
  if (otherAdmin === undefined) {
    throw new RequestError('last_admin', `Staff member ${staffId} is the last administrator`);
  }
  transaction.requireUnchanged(collections.staff.doc(otherAdmin.id));
}
