import { pick } from 'es-toolkit';
import type { z } from 'zod';
import { isBuiltInRoleName, isSameRoleName } from '../../../domain/accounts/builtInRoleNames';
import { applyEdit } from '../../../domain/edits';
import { RequestError } from '../../../domain/errors';
import { findRoleUsage, isRoleInUse } from '../../../domain/accounts/roleUsage';
import type { Role } from '../../../domain/model/staff';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readQuery } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { getIdempotentReference } from '../core/idempotentReference';
import { getInviteCollection } from './invites';

const MAX_ROLE_COUNT = 100;

function getLogSubject({ id, name }: Role) {
  return { targetId: id, targetLabel: name };
}

function requireUniqueName(roles: Role[], { id, name }: Role): void {
  const hasDuplicate = roles.some((role) => role.id !== id && isSameRoleName(role.name, name));
  if (hasDuplicate || isBuiltInRoleName(name)) {
    throw new RequestError('role_name_taken', `A role is already named "${name}"`);
  }
}

export async function createRole(
  context: StaffContext,
  { idempotencyKey, ...settings }: z.output<typeof staffAdminSchemas.createRole>,
) {
  const { collections, hospitalId } = context;
  const reference = getIdempotentReference(collections.roles, context, idempotencyKey);
  const role: Role = { ...settings, id: reference.id, hospitalId, builtIn: null, isAdmin: false };
  await runConfigurationTransaction(context, async (transaction) => {
    if (await transaction.get(reference)) return;
    const roles = await readQuery(collections.roles);
    if (roles.length >= MAX_ROLE_COUNT) {
      throw new RequestError('too_many_roles', `A hospital has at most ${MAX_ROLE_COUNT} roles`);
    }
    requireUniqueName(roles, role);
    transaction.create(reference, role);
    const changes = listChanges({}, settings);
    logAction(transaction, context, { action: 'role_created', ...getLogSubject(role), changes });
  });
  return { roleId: role.id };
}

export function updateRole(
  context: StaffContext,
  { roleId, ...edit }: z.output<typeof staffAdminSchemas.updateRole>,
): Promise<void> {
  const { collections } = context;
  const reference = collections.roles.doc(roleId);
  return runConfigurationTransaction(context, async (transaction) => {
    const role = await transaction.getRequired(reference);
    const edited = applyEdit(pick(role, ['name', 'receivesEmergency']), edit);
    const settings = role.builtIn === null ? edited : { ...edited, name: role.name };
    const changes = listChanges(role, settings);
    if (changes.length === 0) return;
    if (settings.name !== role.name) {
      requireUniqueName(await readQuery(collections.roles), { ...role, ...settings });
    }
    transaction.update(reference, settings);
    logAction(transaction, context, { action: 'role_updated', ...getLogSubject(role), changes });
  });
}

export function deleteRole(
  context: StaffContext,
  { roleId }: z.output<typeof staffAdminSchemas.deleteRole>,
): Promise<void> {
  const { collections } = context;
  const reference = collections.roles.doc(roleId);
  const inviteCollection = getInviteCollection(collections);

  return runConfigurationTransaction(context, async (transaction) => {
    const role = await transaction.getRequired(reference);
    if (role.builtIn !== null) throw new RequestError('forbidden', `Role ${roleId} is built in`);
    const [staff, invites, chainSteps, departments] = await Promise.all([
      readQuery(collections.staff.where('roleIds', 'array-contains', roleId)),
      readQuery(inviteCollection.where('roleId', '==', roleId)),
      readQuery(collections.chainSteps),
      readQuery(collections.departments),
    ]);
    const documents = { staff, invites, chainSteps, departments };
    const usage = findRoleUsage(roleId, documents, context.getCurrentTime());
    if (isRoleInUse(usage)) {
      throw new RequestError('role_in_use', `Role ${roleId} is in use`, {
        staffCount: usage.staff.length,
        inviteCount: usage.invites.length,
        chainStepCount: usage.chainSteps.length + usage.departments.length,
      });
    }
    for (const closedInvite of invites) transaction.delete(inviteCollection.doc(closedInvite.id));
    transaction.delete(reference);
    logAction(transaction, context, { action: 'role_deleted', ...getLogSubject(role) });
  });
}
