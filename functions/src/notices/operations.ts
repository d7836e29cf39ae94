import { RequestError } from '../../../domain/errors';
import { canDeleteNotice, canPostNotices, type Notice } from '../../../domain/model/notice';
import {
  noticeSchemas,
  type NoticeResults,
  type NoticeText,
} from '../../../domain/requests/notices';
import { addLogEntry } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import { getCollection, type HospitalCollections } from '../core/collections';
import { deriveId } from '../core/derivedIds';
import { defineOperations, type RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

export function getTeamNotices({ hospital }: HospitalCollections) {
  return getCollection<Notice>(hospital, 'notices');
}

async function postNotice(
  context: RequestContext,
  { idempotencyKey, ...text }: NoticeText & { idempotencyKey: string },
): Promise<void> {
  const { staff, collections, hospitalId } = await requireStaff(context);
  if (!canPostNotices(staff)) {
    throw new RequestError('forbidden', `${staff.id} is neither administrator nor head nurse`);
  }
  const reference = getTeamNotices(collections).doc(deriveId(staff.id, idempotencyKey));
  await runOptimisticTransaction(context.database, async (transaction) => {
    const existingNotice = await transaction.get(reference);
    // The author may have edited the text before retrying a request whose response was lost.
    if (existingNotice !== undefined) return transaction.update(reference, text);
    const now = context.getCurrentTime();
    transaction.create(reference, {
      ...text,
      id: reference.id,
      hospitalId,
      kind: 'team',
      authorId: staff.id,
      authorName: staff.displayName,
      createdAt: now,
    });
    addLogEntry(transaction, collections, {
      action: 'notice_posted',
      actor: staff,
      targetId: reference.id,
      targetLabel: null,
      at: now,
    });
  });
}

async function deleteNotice(context: RequestContext, { noticeId }: { noticeId: string }) {
  const { staff, collections } = await requireStaff(context);
  const reference = getTeamNotices(collections).doc(noticeId);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const notice = await transaction.getRequired(reference);
    if (!canDeleteNotice(staff, notice)) {
      throw new RequestError('forbidden', `${staff.id} cannot delete notice ${noticeId}`);
    }
    transaction.delete(reference);
    addLogEntry(transaction, collections, {
      action: 'notice_deleted',
      actor: staff,
      targetId: noticeId,
      targetLabel: null,
      at: context.getCurrentTime(),
    });
  });
}

export const noticeOperations = defineOperations<typeof noticeSchemas, NoticeResults>(
  noticeSchemas,
  { postNotice, deleteNotice },
);
