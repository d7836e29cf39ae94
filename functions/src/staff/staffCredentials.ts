import { uniq } from 'es-toolkit';
import type { z } from 'zod';
import { RECOVERY_CODE_LENGTH, type staffAdminSchemas } from '../../../domain/requests/accounts';
import { logAccountAction, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import {
  createCredential,
  getCredentialCollection,
  getCredentialOwnerId,
  getCredentialReference,
  UNLOCKED_FIELDS,
} from '../core/credentials';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { generateCode } from '../core/randomCodes';

/** Signed-in devices stay signed in, so that a reset never silences a phone during a shift. */
export async function resetPassword(
  context: StaffContext,
  { staffId, password }: z.output<typeof staffAdminSchemas.resetPassword>,
): Promise<void> {
  const { collections } = context;
  const staff = await readRequiredDocument(collections.staff.doc(staffId));
  const credential = await createCredential(password);
  await runOptimisticTransaction(context.database, (transaction) => {
    transaction.set(getCredentialReference(collections, 'password', staffId), credential);
    logAccountAction(transaction, context, 'password_reset', staff);
  });
}

export async function unlockStaff(
  context: StaffContext,
  { staffId }: z.output<typeof staffAdminSchemas.unlockStaff>,
): Promise<void> {
  const { collections } = context;
  const staff = await readRequiredDocument(collections.staff.doc(staffId));
  await runOptimisticTransaction(context.database, async (transaction) => {
    for (const kind of ['password', 'pin'] as const) {
      const reference = getCredentialReference(collections, kind, staffId);
      if ((await transaction.get(reference)) !== undefined)
        transaction.update(reference, UNLOCKED_FIELDS);
    }
    logAccountAction(transaction, context, 'staff_unlocked', staff);
  });
}

export async function getLockedStaff({ collections, getCurrentTime }: StaffContext) {
  const { docs } = await getCredentialCollection(collections)
    .where('lockedUntil', '>', getCurrentTime())
    .get();
  return { staffIds: uniq(docs.map(({ ref }) => getCredentialOwnerId(ref))) };
}

export async function replaceRecoveryCode(context: StaffContext) {
  const { collections, hospitalId } = context;
  const recoveryCode = generateCode(RECOVERY_CODE_LENGTH);
  const credential = await createCredential(recoveryCode);
  await runOptimisticTransaction(context.database, (transaction) => {
    transaction.set(getCredentialReference(collections, 'recovery', hospitalId), credential);
    logAction(transaction, context, {
      action: 'recovery_code_replaced',
      targetId: hospitalId,
      targetLabel: null,
    });
  });
  return { recoveryCode };
}
