import { addHours } from 'date-fns/addHours';
import type { z } from 'zod';
import { inviteSchema, INVITE_TOKEN_LENGTH, type Invite } from '../../../domain/model/invite';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import { listChanges, logAction } from '../core/activityLog';
import { requireAdmin, type StaffContext } from '../core/authorization';
import { getCollection, type HospitalCollections } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { getIdempotentReference } from '../core/idempotentReference';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { generateCode } from '../core/randomCodes';
import { describeAssignment, readAssignment, readRequiredAssignment } from './assignments';

export function getInviteCollection({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'invites', inviteSchema);
}

export async function createInvite(
  context: StaffContext,
  input: z.output<typeof staffAdminSchemas.createInvite>,
) {
  const { roleId, departmentIds, validDays, maxUses, idempotencyKey } = input;
  const { collections, hospitalId } = context;
  const assignment = await readRequiredAssignment(collections, {
    roleIds: [roleId],
    departmentIds,
  });
  const reference = getIdempotentReference(
    getInviteCollection(collections),
    context,
    idempotencyKey,
  );
  const createdAt = context.getCurrentTime();
  const invite: Invite = {
    id: reference.id,
    hospitalId,
    token: generateCode(INVITE_TOKEN_LENGTH),
    roleId,
    departmentIds,
    expiresAt: addHours(createdAt, validDays * 24),
    maxUses,
    usesLeft: maxUses,
    createdByStaffId: context.staff.id,
    createdAt,
  };
  const { token } = await runConfigurationTransaction(context, async (transaction) => {
    // `revokeDelegatedAccess` does not see an invite that is created after it.
    await requireAdmin(context);
    const existingInvite = await transaction.get(reference);
    if (existingInvite) return existingInvite;
    transaction.create(reference, invite);
    logAction(transaction, context, {
      action: 'invite_created',
      targetId: invite.id,
      targetLabel: null,
      changes: listChanges({}, { ...describeAssignment(assignment), validDays, usesLeft: maxUses }),
    });
    return invite;
  });
  return { inviteId: invite.id, token };
}

export async function removeInvite(
  transaction: OptimisticTransaction,
  context: StaffContext,
  invite: Invite,
): Promise<void> {
  const { collections } = context;
  const assignment = await readAssignment(collections, { ...invite, roleIds: [invite.roleId] });
  transaction.delete(getInviteCollection(collections).doc(invite.id));
  logAction(transaction, context, {
    action: 'invite_revoked',
    targetId: invite.id,
    targetLabel: null,
    changes: listChanges(
      { ...describeAssignment(assignment), usesLeft: invite.usesLeft },
      { roleIds: null, departmentIds: null, usesLeft: null },
    ),
  });
}

export function revokeInvite(
  context: StaffContext,
  { inviteId }: z.output<typeof staffAdminSchemas.revokeInvite>,
): Promise<void> {
  const reference = getInviteCollection(context.collections).doc(inviteId);
  return runOptimisticTransaction(context.database, async (transaction) =>
    removeInvite(transaction, context, await transaction.getRequired(reference)),
  );
}
