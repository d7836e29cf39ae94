import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { SharedPostResults, sharedPostSchemas } from '../../../domain/requests/sharedPosts';
import { listChanges, logAction } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { getIdempotentReference } from '../core/idempotentReference';
import type { RequestContext } from '../core/operations';
import { writePostGrant } from './postDocuments';

async function requirePostCreator(requestContext: RequestContext, departmentIds: string[]) {
  const context = await requireStaff(requestContext);
  const { staff } = context;
  if (staff.isAdmin || departmentIds.every((id) => staff.departmentIds.includes(id)))
    return context;
  throw new RequestError('forbidden', `departmentIds exceeds the departments of ${staff.id}`);
}

export async function createSharedPost(
  requestContext: RequestContext,
  {
    name,
    departmentIds,
    platform,
    idempotencyKey,
  }: z.output<typeof sharedPostSchemas.createSharedPost>,
): Promise<SharedPostResults['createSharedPost']> {
  const context = await requirePostCreator(requestContext, departmentIds);
  const { staff, hospitalId, collections } = context;
  const reference = getIdempotentReference(collections.devices, context, idempotencyKey);
  // Signed first, so that a signing failure leaves no device that nobody can use.
  const customToken = await context.auth.createCustomToken(reference.id, {
    hospitalId,
    sharedPost: true,
  });

  await runConfigurationTransaction(context, async (transaction) => {
    // `revokeDelegatedAccess` does not see a post that is created after it.
    await requirePostCreator(context, departmentIds);
    if (await transaction.get(reference)) return;
    const departments = await Promise.all(
      departmentIds.map((id) => transaction.getRequired(collections.departments.doc(id))),
    );
    const now = context.getCurrentTime();
    transaction.create(reference, {
      id: reference.id,
      hospitalId,
      staffId: null,
      sharedPost: true,
      name,
      platform,
      departmentIds,
      grantedDepartmentIds: departmentIds,
      ownerDepartmentIds: [],
      createdByStaffId: staff.id,
      notificationsGranted: false,
      lastSeen: now,
      createdAt: now,
    });
    writePostGrant(transaction, collections, {
      id: reference.id,
      grantedDepartmentIds: departmentIds,
    });
    logAction(transaction, context, {
      action: 'shared_post_created',
      targetId: reference.id,
      targetLabel: name,
      changes: listChanges({}, { departmentIds: departments.map((department) => department.name) }),
    });
  });
  return { deviceId: reference.id, customToken };
}
