// Data format 1 records who created an invite or a shared post only in the log.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { deviceSchema } from '../../../domain/model/device';
import { parseDocument } from '../../../domain/model/document';
import { inviteSchema } from '../../../domain/model/invite';
import type { LogAction } from '../../../domain/model/logEntry';
import {
  getHospitalCollections,
  readDocument,
  readQuery,
  type HospitalCollections,
} from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { writePostGrant } from '../sharedPosts/postDocuments';

async function findCreatorId(
  collections: HospitalCollections,
  action: LogAction,
  targetId: string,
): Promise<string | null> {
  const [entry] = await readQuery(
    collections.logEntries.where('action', '==', action).where('targetId', '==', targetId),
  );
  return entry?.actorId ?? null;
}

export async function getDeviceChanges(
  snapshot: DocumentSnapshot,
  transaction: OptimisticTransaction,
) {
  if (snapshot.get('ownerDepartmentIds') !== undefined) return null;
  const device = parseDocument(deviceSchema, snapshot.data(), snapshot.ref.path);
  const collections = getHospitalCollections(snapshot.ref.firestore, device.hospitalId);
  if (device.staffId !== null) {
    const owner = await readDocument(collections.staff.doc(device.staffId));
    return { ownerDepartmentIds: owner?.departmentIds ?? [] };
  }
  writePostGrant(transaction, collections, device);
  const createdByStaffId = await findCreatorId(collections, 'shared_post_created', device.id);
  return { ownerDepartmentIds: [], createdByStaffId };
}

/** The invite of someone who is no longer an administrator expires. */
export async function getInviteChanges(snapshot: DocumentSnapshot) {
  if (snapshot.get('createdByStaffId') !== undefined) return null;
  const invite = parseDocument(inviteSchema, snapshot.data(), snapshot.ref.path);
  const collections = getHospitalCollections(snapshot.ref.firestore, invite.hospitalId);
  const createdByStaffId = await findCreatorId(collections, 'invite_created', invite.id);
  if (createdByStaffId === null) return { createdByStaffId };
  const creator = await readDocument(collections.staff.doc(createdByStaffId));
  const hasLeft = creator?.status !== 'active' || !creator.isAdmin;
  return { createdByStaffId, expiresAt: hasLeft ? invite.createdAt : invite.expiresAt };
}
