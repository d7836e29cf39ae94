import { RequestError } from '../../../domain/errors';
import { authenticateStaff } from '../accounts/authentication';
import { logAccountAction } from '../core/activityLog';
import { requireAdmin, requireMember, type StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { revokeRefreshTokens } from '../core/refreshTokens';
import { changeShift } from '../shifts/changeShift';
import { removeSharedPost } from './postDocuments';

async function deleteSharedPost(context: StaffContext, deviceId: string): Promise<void> {
  const reference = context.collections.devices.doc(deviceId);
  await runOptimisticTransaction(context.database, async (transaction) =>
    removeSharedPost(transaction, context, await transaction.getRequired(reference)),
  );
  await revokeRefreshTokens(context, deviceId);
}

/** Firebase Auth revokes a person's sign-ins only all together, so all their devices are deleted. */
async function revokePersonalDevices(context: StaffContext, staffId: string): Promise<void> {
  const { collections, hospitalId, staff: actor } = context;
  const ownerReference = collections.staff.doc(staffId);
  // First, so that a device that sees its document disappear already finds its sign-in revoked.
  await revokeRefreshTokens(context, staffId);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const owner = await transaction.getRequired(ownerReference);
    const devices = await collections.devices.where('staffId', '==', staffId).get();
    for (const { ref } of devices.docs) transaction.delete(ref);
    transaction.update(ownerReference, {
      pushTokens: [],
      signInVersion: owner.signInVersion + 1,
    });
    logAccountAction(transaction, context, 'device_revoked', owner);
  });
  await changeShift(context, { hospitalId, staffId, onShift: false, actor });
}

export async function revokeDevice(
  requestContext: RequestContext,
  { deviceId }: { deviceId: string },
): Promise<void> {
  const context = await requireAdmin(requestContext);
  const { staffId } = await readRequiredDocument(context.collections.devices.doc(deviceId));
  if (staffId === null) await deleteSharedPost(context, deviceId);
  else await revokePersonalDevices(context, staffId);
}

export async function leaveSharedPost(
  requestContext: RequestContext,
  { login, password }: { login: string; password: string },
): Promise<void> {
  const context = await requireMember(requestContext);
  const { sharedPost, hospitalId } = context;
  if (sharedPost === null) throw new RequestError('forbidden', 'The caller is not a shared post');

  const staff = await authenticateStaff(context, hospitalId, login, password);
  if (
    !staff.isAdmin &&
    !staff.departmentIds.some((id) => sharedPost.grantedDepartmentIds.includes(id))
  ) {
    throw new RequestError('not_post_staff', `${staff.id} is outside the post's departments`);
  }
  await deleteSharedPost({ ...context, staff }, sharedPost.id);
}
