import type { Staff } from '../../../domain/model/staff';
import { logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readQuery } from '../core/collections';
import { getCredentialReference } from '../core/credentials';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { removeSharedPost } from '../sharedPosts/postDocuments';
import { getInviteCollection, removeInvite } from './invites';
import { revokeViewedSlips } from './slips';

/** An invite whose creator is unknown may be this administrator's. */
async function revokeInvites(
  transaction: OptimisticTransaction,
  context: StaffContext,
  adminId: string,
): Promise<void> {
  for (const invite of await readQuery(getInviteCollection(context.collections))) {
    if ([adminId, null].includes(invite.createdByStaffId)) {
      await removeInvite(transaction, context, invite);
    }
  }
}

/** Any administrator may have seen the code. */
async function revokeRecoveryCode(
  transaction: OptimisticTransaction,
  context: StaffContext,
): Promise<void> {
  const { collections, hospitalId } = context;
  const reference = getCredentialReference(collections, 'recovery', hospitalId);
  if ((await transaction.get(reference)) === undefined) return;
  transaction.delete(reference);
  transaction.update(collections.hospital, { hasRecoveryCode: false });
  logAction(transaction, context, {
    action: 'recovery_code_revoked',
    targetId: hospitalId,
    targetLabel: null,
  });
}

/**
 * Revokes what `leaver` could use without their own account. Call it in a configuration transaction,
 * as the operations that create these run in one. Resolves to the ids of the removed posts.
 */
export async function revokeDelegatedAccess(
  transaction: OptimisticTransaction,
  context: StaffContext,
  leaver: Staff,
  keptPostIds: string[],
): Promise<string[]> {
  if (leaver.isAdmin) {
    await revokeInvites(transaction, context, leaver.id);
    await revokeViewedSlips(transaction, context, leaver.id);
    await revokeRecoveryCode(transaction, context);
  }
  const posts = await readQuery(
    context.collections.devices.where('createdByStaffId', '==', leaver.id),
  );
  const removedPosts = posts.filter(({ id }) => !keptPostIds.includes(id));
  for (const post of removedPosts) removeSharedPost(transaction, context, post);
  return removedPosts.map(({ id }) => id);
}
