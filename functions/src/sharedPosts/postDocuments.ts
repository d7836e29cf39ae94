import * as v from 'valibot';
import type { Device } from '../../../domain/model/device';
import { logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { getCollection, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

const postGrantSchema = v.object({ id: v.string(), grantedDepartmentIds: v.array(v.string()) });

/**
 * A copy of each shared post's grant, for the rules. Every listener of a post is billed again when a
 * document that its rule read changes, and the device document changes with each heartbeat.
 */
export function getPostGrants({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'postGrants', postGrantSchema);
}

/** Call it in the transaction that writes the post's `grantedDepartmentIds`. */
export function writePostGrant(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  { id, grantedDepartmentIds }: Pick<Device, 'id' | 'grantedDepartmentIds'>,
): void {
  transaction.set(getPostGrants(collections).doc(id), { id, grantedDepartmentIds });
}

/** The post's ID token grants nothing after the commit. Call `revokeRefreshTokens` then. */
export function removeSharedPost(
  transaction: OptimisticTransaction,
  context: StaffContext,
  { id, name }: Device,
  departmentId: string | null = null,
): void {
  transaction.delete(context.collections.devices.doc(id));
  transaction.delete(getPostGrants(context.collections).doc(id));
  logAction(transaction, context, {
    action: 'shared_post_removed',
    targetId: id,
    targetLabel: name,
    departmentId,
  });
}
