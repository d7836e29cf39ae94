import type { Staff } from '../../../domain/model/staff';
import { getHospitalCollections, type HospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { revokeRefreshTokens } from '../core/refreshTokens';
import { changeShift } from '../shifts/changeShift';

interface KeptSignIn {
  signInId: string | null;
  deviceToken: string | null;
}

interface Revocation {
  hospitalId: string;
  staffId: string;
  /** Null for the operator. */
  actor: Pick<Staff, 'id' | 'displayName'> | null;
}

/**
 * Ends the sign-ins of `staff`, who must have been read in `transaction`, deletes their devices and
 * voids their sign-in slip.
 * `changes` are further fields of the staff document, which a transaction writes only once.
 */
export async function writeSignInRevocation(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  staff: Staff,
  { kept, changes }: { kept?: KeptSignIn; changes?: Partial<Staff> } = {},
): Promise<void> {
  const { docs } = await collections.devices.where('staffId', '==', staff.id).get();
  for (const { id, ref } of docs) {
    if (id !== kept?.deviceToken) transaction.delete(ref);
  }
  transaction.update(collections.staff.doc(staff.id), {
    activation: staff.activation && { slipExpiresAt: null },
    ...changes,
    signInVersion: staff.signInVersion + 1,
    keptSignInId: kept?.signInId ?? null,
    pushTokens: staff.pushTokens.filter((token) => token === kept?.deviceToken),
  });
}

/** Follows a revocation that kept no sign-in. Nothing can ring, so the shift ends and calls are released. */
export async function completeSignInRevocation(
  dependencies: ServerDependencies,
  revocation: Revocation,
): Promise<void> {
  await changeShift(dependencies, revocation, () => ({
    departmentIds: null,
    actor: revocation.actor,
  }));
  await revokeRefreshTokens(dependencies, revocation.staffId);
}

/** Ends all of a person's sign-ins. `addWrites` and `changes` commit together with that. */
export async function endSignIns(
  dependencies: ServerDependencies,
  revocation: Revocation,
  addWrites?: (transaction: OptimisticTransaction, staff: Staff) => void,
  changes?: Partial<Staff>,
): Promise<void> {
  const collections = getHospitalCollections(dependencies.database, revocation.hospitalId);
  await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const staff = await transaction.getRequired(collections.staff.doc(revocation.staffId));
    await writeSignInRevocation(transaction, collections, staff, { changes });
    addWrites?.(transaction, staff);
  });
  await completeSignInRevocation(dependencies, revocation);
}
