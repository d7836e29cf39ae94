import { without } from 'es-toolkit';
import { FieldValue, type CollectionReference } from 'firebase-admin/firestore';
import { RequestError } from '../../../domain/errors';
import type { HospitalInput } from '../../../domain/requests/hospital';
import { removeDepartmentDevices } from '../bedside/deviceDocuments';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { deleteQueryResults } from '../core/bulkWrites';
import { readQuery, readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { revokeRefreshTokens } from '../core/refreshTokens';
import { getDepartmentNotices } from '../notices/teamNotices';
import { getReportCollections } from '../reports/periodTotals';
import { removeSharedPost, writePostGrant } from '../sharedPosts/postDocuments';
import { deleteDepartmentSchedule } from '../shifts/scheduleStore';
import { getInviteCollection } from '../staff/invites';
import { requireNoOpenCalls } from './openCalls';
import { removeRoom, ROOMS_PER_TRANSACTION } from './rooms';

interface DepartmentMember {
  id: string;
  departmentIds: string[];
}

async function requireNoOpenRequests({ collections }: StaffContext, departmentId: string) {
  await requireNoOpenCalls(collections, 'departmentId', departmentId);
  const [helpRequest] = await readQuery(
    collections.helpRequests
      .where('departmentId', '==', departmentId)
      .where('status', '==', 'open')
      .limit(1),
  );
  if (helpRequest !== undefined) {
    throw new RequestError('has_open_calls', `Help request ${helpRequest.id} is open`);
  }
}

async function removeFromMembers(
  transaction: OptimisticTransaction,
  collection: CollectionReference<DepartmentMember>,
  departmentId: string,
): Promise<void> {
  const query = collection.where('departmentIds', 'array-contains', departmentId);
  for (const { id } of await readQuery(query)) {
    transaction.update(collection.doc(id), { departmentIds: FieldValue.arrayRemove(departmentId) });
  }
}

/**
 * A shared post with no other department is removed, since its board would stay empty permanently.
 * Resolves to the ids of those posts.
 */
async function removeFromDevices(
  transaction: OptimisticTransaction,
  context: StaffContext,
  departmentId: string,
): Promise<string[]> {
  const { devices } = context.collections;
  const query = devices.where('departmentIds', 'array-contains', departmentId);
  const removedPostIds: string[] = [];
  for (const device of await readQuery(query)) {
    const { id, sharedPost } = device;
    // `arrayRemove` would store an empty grant on a post that relies on the field's default.
    const grantedDepartmentIds = without(device.grantedDepartmentIds, departmentId);
    if (sharedPost && grantedDepartmentIds.length === 0) {
      removeSharedPost(transaction, context, device, departmentId);
      removedPostIds.push(id);
      continue;
    }
    transaction.update(devices.doc(id), {
      departmentIds: FieldValue.arrayRemove(departmentId),
      grantedDepartmentIds,
    });
    if (sharedPost) writePostGrant(transaction, context.collections, { id, grantedDepartmentIds });
  }
  return removedPostIds;
}

/** The department is deleted last, so an interrupted deletion can be repeated. */
export async function deleteDepartment(
  context: StaffContext,
  { departmentId }: HospitalInput<'deleteDepartment'>,
): Promise<void> {
  const { collections } = context;
  const reference = collections.departments.doc(departmentId);
  const roomQuery = collections.rooms.where('departmentId', '==', departmentId);

  const department = await readRequiredDocument(reference);
  const { count: roomCount } = (await roomQuery.count().get()).data();

  // The last transaction below removes the final chunk of rooms.
  const chunkCount = Math.ceil(roomCount / ROOMS_PER_TRANSACTION);
  for (let chunkIndex = 0; chunkIndex < chunkCount - 1; chunkIndex += 1) {
    await runConfigurationTransaction(context, async (transaction) => {
      await requireNoOpenRequests(context, departmentId);
      const rooms = await transaction.query(roomQuery.limit(ROOMS_PER_TRANSACTION));
      for (const room of rooms) removeRoom(transaction, context, room);
    });
  }

  const removedPostIds = await runConfigurationTransaction(context, async (transaction) => {
    await transaction.getRequired(reference);
    await requireNoOpenRequests(context, departmentId);

    for (const room of await transaction.query(roomQuery)) removeRoom(transaction, context, room);
    await deleteDepartmentSchedule(transaction, collections, departmentId);
    const noticeCollection = getDepartmentNotices(collections);
    const notices = await readQuery(noticeCollection.where('departmentId', '==', departmentId));
    for (const notice of notices) transaction.delete(noticeCollection.doc(notice.id));
    await removeDepartmentDevices(transaction, context, departmentId);
    await removeFromMembers(transaction, collections.staff, departmentId);
    await removeFromMembers(transaction, getInviteCollection(collections), departmentId);

    transaction.delete(reference);
    logAction(transaction, context, {
      action: 'department_deleted',
      targetId: departmentId,
      targetLabel: department.name,
      departmentId,
      changes: listChanges({ roomCount }, { roomCount: null }),
    });
    return removeFromDevices(transaction, context, departmentId);
  });
  // The hospital's totals keep the department's calls.
  const { periodTotals } = getReportCollections(collections);
  await deleteQueryResults(periodTotals.where('departmentId', '==', departmentId));
  await Promise.all(removedPostIds.map((id) => revokeRefreshTokens(context, id)));
}
