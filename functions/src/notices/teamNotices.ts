import { RequestError } from '../../../domain/errors';
import { noticeSchema, canDeleteNotice, canPostNotices } from '../../../domain/model/notice';
import type { NoticeText } from '../../../domain/requests/notices';
import { logAction } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import { getCollection, type HospitalCollections } from '../core/collections';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

export function getTeamNotices({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'notices', noticeSchema);
}

export async function postNotice(
  requestContext: RequestContext,
  { idempotencyKey, ...text }: NoticeText & { idempotencyKey: string },
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { staff, collections, hospitalId } = context;
  if (!canPostNotices(staff)) {
    throw new RequestError('forbidden', `${staff.id} is neither administrator nor head nurse`);
  }
  const reference = getTeamNotices(collections).doc(deriveId(staff.id, idempotencyKey));
  await runOptimisticTransaction(context.database, async (transaction) => {
    const existingNotice = await transaction.get(reference);
    // The author may have edited the text before retrying a request whose response was lost.
    if (existingNotice !== undefined) return transaction.update(reference, text);
    transaction.create(reference, {
      ...text,
      id: reference.id,
      hospitalId,
      kind: 'team',
      authorId: staff.id,
      authorName: staff.displayName,
      createdAt: context.getCurrentTime(),
    });
    logAction(transaction, context, {
      action: 'notice_posted',
      targetId: reference.id,
      targetLabel: null,
    });
  });
}

export async function deleteNotice(
  requestContext: RequestContext,
  { noticeId }: { noticeId: string },
) {
  const context = await requireStaff(requestContext);
  const { staff, collections } = context;
  const reference = getTeamNotices(collections).doc(noticeId);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const notice = await transaction.getRequired(reference);
    if (!canDeleteNotice(staff, notice)) {
      throw new RequestError('forbidden', `${staff.id} cannot delete notice ${noticeId}`);
    }
    transaction.delete(reference);
    logAction(transaction, context, {
      action: 'notice_deleted',
      targetId: noticeId,
      targetLabel: null,
    });
  });
}
