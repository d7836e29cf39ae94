import { uniq } from 'es-toolkit';
import type { z } from 'zod';
import { RECOVERY_CODE_LENGTH, type staffAdminSchemas } from '../../../domain/requests/accounts';
import { endSignIns } from '../accounts/signIns';
import { logAccountAction, logAction } from '../core/activityLog';
import { requireAdmin, type StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import {
  createCredential,
  getCredentialCollection,
  getCredentialOwnerId,
  getCredentialReference,
} from '../core/credentials';
import { UNLOCKED_FIELDS } from '../core/lockouts';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { generateCode } from '../core/randomCodes';

export async function resetPassword(
  context: StaffContext,
  { staffId, password }: z.output<typeof staffAdminSchemas.resetPassword>,
): Promise<void> {
  const { collections, hospitalId, staff: actor } = context;
  const credential = await createCredential(password, { isTemporary: true });
  await endSignIns(
    context,
    { hospitalId, staffId, actor },
    (transaction, staff) => {
      transaction.set(getCredentialReference(collections, 'password', staffId), credential);
      logAccountAction(transaction, context, 'password_reset', staff);
    },
    { activation: null },
  );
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
  const reference = getCredentialReference(collections, 'recovery', hospitalId);
  await runConfigurationTransaction(context, async (transaction) => {
    // A recovery or a demotion during the hashing has revoked the caller, and must not be undone.
    await transaction.get(reference);
    await requireAdmin(context);
    transaction.set(reference, credential);
    transaction.update(collections.hospital, { hasRecoveryCode: true });
    logAction(transaction, context, {
      action: 'recovery_code_replaced',
      targetId: hospitalId,
      targetLabel: null,
    });
  });
  return { recoveryCode };
}
