import { RequestError } from '../../../domain/errors';
import {
  noticeSchema,
  canDeleteNotice,
  canPostNotices,
  type Notice,
} from '../../../domain/model/notice';
import type { TeamNoticeInput } from '../../../domain/requests/notices';
import { logAction } from '../core/activityLog';
import { requireDepartmentManager, requireStaff } from '../core/authorization';
import { getCollection, type HospitalCollections } from '../core/collections';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

export function getTeamNotices({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'notices', noticeSchema);
}

/** A collection of its own, because every staff member may list all of `notices`. */
export function getDepartmentNotices({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'departmentNotices', noticeSchema);
}

function getNoticeReference(
  collections: HospitalCollections,
  { id, departmentId }: Pick<Notice, 'id' | 'departmentId'>,
) {
  return (departmentId === null ? getTeamNotices : getDepartmentNotices)(collections).doc(id);
}

async function findNotice(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  noticeId: string,
): Promise<Notice | undefined> {
  const [hospitalNotice, departmentNotice] = await Promise.all([
    transaction.get(getTeamNotices(collections).doc(noticeId)),
    transaction.get(getDepartmentNotices(collections).doc(noticeId)),
  ]);
  return hospitalNotice ?? departmentNotice;
}

export async function postNotice(
  requestContext: RequestContext,
  { idempotencyKey, ...content }: TeamNoticeInput & { idempotencyKey: string },
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { staff, collections, hospitalId } = context;
  if (!canPostNotices(staff)) {
    throw new RequestError('forbidden', `${staff.id} is neither administrator nor head nurse`);
  }
  const { departmentId } = content;
  if (departmentId !== null) requireDepartmentManager(context, departmentId);
  const id = deriveId(staff.id, idempotencyKey);
  const reference = getNoticeReference(collections, { id, departmentId });
  await runOptimisticTransaction(context.database, async (transaction) => {
    if (departmentId !== null)
      await transaction.getRequired(collections.departments.doc(departmentId));
    // The author may have edited the text or audience before retrying after a lost response.
    const previousNotice = await findNotice(transaction, collections, id);
    const previousReference = previousNotice && getNoticeReference(collections, previousNotice);
    if (previousReference && previousReference.path !== reference.path)
      transaction.delete(previousReference);
    transaction.set(reference, {
      ...content,
      id,
      hospitalId,
      kind: 'team',
      authorId: staff.id,
      authorName: staff.displayName,
      createdAt: previousNotice?.createdAt ?? context.getCurrentTime(),
    });
    if (previousNotice !== undefined) return;
    logAction(transaction, context, {
      action: 'notice_posted',
      targetId: id,
      targetLabel: null,
      departmentId,
    });
  });
}

export async function deleteNotice(
  requestContext: RequestContext,
  { noticeId }: { noticeId: string },
) {
  const context = await requireStaff(requestContext);
  const { staff, collections } = context;
  await runOptimisticTransaction(context.database, async (transaction) => {
    const notice = await findNotice(transaction, collections, noticeId);
    if (notice === undefined) throw new RequestError('not_found', `No notice has id ${noticeId}`);
    if (!canDeleteNotice(staff, notice)) {
      throw new RequestError('forbidden', `${staff.id} cannot delete notice ${noticeId}`);
    }
    transaction.delete(getNoticeReference(collections, notice));
    logAction(transaction, context, {
      action: 'notice_deleted',
      targetId: noticeId,
      targetLabel: null,
      departmentId: notice.departmentId,
    });
  });
}
