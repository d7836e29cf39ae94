import { difference } from 'es-toolkit';
import type { z } from 'zod';
import { applyEdit } from '../../../domain/edits';
import { RequestError } from '../../../domain/errors';
import { isAdminRole, type Staff } from '../../../domain/model/staff';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import { buildShiftFields, subtractShiftDepartments } from '../../../domain/shifts/shiftStatus';
import { addStaff, buildStaff, isRepeatedRegistration } from '../accounts/initialDocuments';
import { deliverAlerts, enqueueAlert } from '../alerts/outbox';
import { releaseHeldCalls } from '../calls/releaseHeldCalls';
import { readPersonalDevices } from '../calls/staffDirectory';
import { listChanges, logAccountAction, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { createCredential } from '../core/credentials';
import { getIdempotentReference } from '../core/idempotentReference';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { revokeRefreshTokens } from '../core/refreshTokens';
import { buildShiftEndAlert, logShiftChange } from '../shifts/changeShift';
import { buildRecheckFields } from '../shifts/scheduleChanges';
import { requireAnotherAdmin } from './administrators';
import { describeAssignment, readAssignment, readRequiredAssignment } from './assignments';
import { revokeDelegatedAccess } from './delegatedAccess';

export async function createStaff(
  context: StaffContext,
  { password, idempotencyKey, ...fields }: z.output<typeof staffAdminSchemas.createStaff>,
) {
  const { collections, hospitalId } = context;
  const [hospital, assignment, credential] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readRequiredAssignment(collections, fields),
    createCredential(password, { isTemporary: true }),
  ]);
  const staff = buildStaff({
    ...fields,
    hospitalId,
    lang: hospital.defaultLang,
    status: 'active',
    createdAt: context.getCurrentTime(),
  });
  const logEntryId = getIdempotentReference(collections.logEntries, context, idempotencyKey).id;
  await runOptimisticTransaction(context.database, async (transaction) => {
    if (await isRepeatedRegistration(transaction, collections, staff.login, logEntryId)) return;
    addStaff(transaction, collections, staff, credential);
    const changes = listChanges({}, { login: staff.login, ...describeAssignment(assignment) });
    logAction(transaction, context, {
      id: logEntryId,
      action: 'staff_created',
      targetId: staff.id,
      targetLabel: staff.displayName,
      changes,
    });
  });
  return { staffId: staff.id };
}

/** Ends the shift and releases the calls in `removedIds`. The caller writes `shiftFields`. */
async function leaveDepartments(
  transaction: OptimisticTransaction,
  context: StaffContext,
  staff: Staff,
  removedIds: string[],
) {
  const now = context.getCurrentTime();
  const departmentIds = subtractShiftDepartments(staff, removedIds);
  const change = { departmentIds, actor: context.staff };
  logShiftChange(transaction, context, staff, change);
  const hasShiftEnded = staff.onShift && departmentIds === null;
  const releasedIds = hasShiftEnded ? undefined : removedIds;
  const callSends = await releaseHeldCalls(transaction, context, staff, releasedIds);
  const alert = buildShiftEndAlert(staff, change, now);
  return {
    shiftFields: buildShiftFields(staff, departmentIds, now),
    pendingSends: alert ? [...callSends, enqueueAlert(transaction, context, alert)] : callSends,
  };
}

export async function updateStaff(
  context: StaffContext,
  { staffId, keptPostIds, ...edit }: z.output<typeof staffAdminSchemas.updateStaff>,
): Promise<void> {
  const { collections } = context;
  const reference = collections.staff.doc(staffId);

  const { pendingSends, removedPostIds } = await runConfigurationTransaction(
    context,
    async (transaction) => {
      const staff = await transaction.getRequired(reference);
      if (staff.status === 'pending' || staff.status === 'rejected') {
        throw new RequestError('conflict', `Staff member ${staffId} has status ${staff.status}`);
      }
      const previousAssignment = await readAssignment(collections, staff);
      const fields = applyEdit(
        {
          displayName: staff.displayName,
          roleIds: previousAssignment.roles.map(({ id }) => id),
          departmentIds: previousAssignment.departments.map(({ id }) => id),
        },
        edit,
      );
      const assignment = await readRequiredAssignment(collections, fields);
      const isAdmin = fields.roleIds.some(isAdminRole);
      // The deactivation of an administrator has already revoked what they delegated.
      const isDemotion = staff.isAdmin && !isAdmin && staff.status === 'active';
      if (isDemotion) await requireAnotherAdmin(transaction, collections, staffId);

      const changes = listChanges(
        { displayName: staff.displayName, ...describeAssignment(previousAssignment) },
        { displayName: fields.displayName, ...describeAssignment(assignment) },
      );
      const removedIds = difference(staff.departmentIds, fields.departmentIds);
      const { shiftFields, pendingSends } = await leaveDepartments(
        transaction,
        context,
        staff,
        removedIds,
      );
      // Someone who returns to a department may still have dated shifts there.
      const scheduleFields = buildRecheckFields(staff, context.getCurrentTime());
      transaction.update(reference, { ...fields, ...shiftFields, ...scheduleFields, isAdmin });
      for (const { id } of await readPersonalDevices(collections, [staff])) {
        transaction.update(collections.devices.doc(id), {
          ownerDepartmentIds: fields.departmentIds,
        });
      }
      if (changes.length > 0)
        logAccountAction(transaction, context, 'staff_updated', staff, changes);
      return {
        pendingSends,
        removedPostIds: isDemotion
          ? await revokeDelegatedAccess(transaction, context, staff, keptPostIds)
          : [],
      };
    },
  );
  await deliverAlerts(context, pendingSends);
  await Promise.all(removedPostIds.map((id) => revokeRefreshTokens(context, id)));
}
