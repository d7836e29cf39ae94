import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import { isAdminRole, type Staff, type StaffStatus } from '../../../domain/model/staff';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import { buildShiftFields } from '../../../domain/shifts/shiftStatus';
import { writeSignInRevocation } from '../accounts/signIns';
import { deliverAlerts } from '../alerts/outbox';
import { releaseHeldCalls } from '../calls/releaseHeldCalls';
import { listChanges, logAccountAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { revokeRefreshTokens } from '../core/refreshTokens';
import { requireAnotherAdmin } from './administrators';
import { describeAssignment, readAssignment, readRequiredAssignment } from './assignments';
import { revokeDelegatedAccess } from './delegatedAccess';

interface StaffIdInput {
  staffId: string;
}

function requireStatus({ id, status }: Staff, expectedStatus: StaffStatus): void {
  if (status === expectedStatus) return;
  const code = expectedStatus === 'pending' ? 'request_already_decided' : 'conflict';
  throw new RequestError(code, `Staff member ${id} has status ${status}`);
}

export async function approveJoinRequest(
  context: StaffContext,
  { staffId, ...ids }: z.output<typeof staffAdminSchemas.approveJoinRequest>,
): Promise<void> {
  const { collections } = context;
  const reference = collections.staff.doc(staffId);
  const assignment = await readRequiredAssignment(collections, ids);

  await runOptimisticTransaction(context.database, async (transaction) => {
    const staff = await transaction.getRequired(reference);
    requireStatus(staff, 'pending');
    const requestedAssignment = await readAssignment(collections, staff);
    const changes = listChanges(
      { status: staff.status, ...describeAssignment(requestedAssignment) },
      { status: 'active', ...describeAssignment(assignment) },
    );
    const isAdmin = ids.roleIds.some(isAdminRole);
    transaction.update(reference, { ...ids, isAdmin, status: 'active' });
    logAccountAction(transaction, context, 'join_approved', staff, changes);
  });
}

export function rejectJoinRequest(context: StaffContext, { staffId }: StaffIdInput): Promise<void> {
  const reference = context.collections.staff.doc(staffId);
  return runOptimisticTransaction(context.database, async (transaction) => {
    const staff = await transaction.getRequired(reference);
    if (staff.status === 'rejected') return;
    requireStatus(staff, 'pending');
    const update = { status: 'rejected' } as const;
    transaction.update(reference, update);
    logAccountAction(transaction, context, 'join_rejected', staff, listChanges(staff, update));
  });
}

export async function deactivateStaff(
  context: StaffContext,
  { staffId, keptPostIds }: z.output<typeof staffAdminSchemas.deactivateStaff>,
): Promise<void> {
  const { collections } = context;
  const { pendingSends, removedPostIds } = await runConfigurationTransaction(
    context,
    async (transaction) => {
      const staff = await transaction.getRequired(collections.staff.doc(staffId));
      if (staff.status === 'disabled') return { pendingSends: [], removedPostIds: [] };
      requireStatus(staff, 'active');
      if (staff.isAdmin) await requireAnotherAdmin(transaction, collections, staffId);
      const changes = { status: 'disabled', onShift: false } as const;
      // Otherwise a reactivation would restore the sign-in of a lost phone.
      await writeSignInRevocation(transaction, collections, staff, {
        changes: { ...changes, ...buildShiftFields(staff, null, context.getCurrentTime()) },
      });
      logAccountAction(
        transaction,
        context,
        'staff_deactivated',
        staff,
        listChanges(staff, changes),
      );
      return {
        pendingSends: await releaseHeldCalls(transaction, context, staff),
        removedPostIds: await revokeDelegatedAccess(transaction, context, staff, keptPostIds),
      };
    },
  );
  await deliverAlerts(context, pendingSends);
  await Promise.all([staffId, ...removedPostIds].map((uid) => revokeRefreshTokens(context, uid)));
}

export function reactivateStaff(context: StaffContext, { staffId }: StaffIdInput): Promise<void> {
  const reference = context.collections.staff.doc(staffId);
  return runOptimisticTransaction(context.database, async (transaction) => {
    const staff = await transaction.getRequired(reference);
    if (staff.status === 'active') return;
    requireStatus(staff, 'disabled');
    const update = { status: 'active' } as const;
    transaction.update(reference, update);
    logAccountAction(transaction, context, 'staff_reactivated', staff, listChanges(staff, update));
  });
}
