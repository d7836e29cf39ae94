import { RequestError } from '../../../domain/errors';
import { authenticateStaff } from '../accounts/authentication';
import { endSignIns } from '../accounts/signIns';
import { logAccountAction } from '../core/activityLog';
import { requireAdmin, requireMember, type StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { revokeRefreshTokens } from '../core/refreshTokens';
import { removeSharedPost } from './postDocuments';

async function deleteSharedPost(context: StaffContext, deviceId: string): Promise<void> {
  const reference = context.collections.devices.doc(deviceId);
  await runOptimisticTransaction(context.database, async (transaction) =>
    removeSharedPost(transaction, context, await transaction.getRequired(reference)),
  );
  await revokeRefreshTokens(context, deviceId);
}

/** Firebase Auth revokes a person's sign-ins only all together, so all their devices are deleted. */
function revokePersonalDevices(context: StaffContext, staffId: string): Promise<void> {
  const revocation = { hospitalId: context.hospitalId, staffId, actor: context.staff };
  return endSignIns(context, revocation, (transaction, owner) =>
    logAccountAction(transaction, context, 'device_revoked', owner),
  );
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
