import { noticeSchema } from '../../../domain/model/notice';
import type { NoticeText } from '../../../domain/requests/notices';
import { getCollection } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { deriveId } from '../core/derivedIds';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

/** Publishing a version again corrects its text without making it unread again. */
export function publishReleaseNews(
  { database, getCurrentTime }: Pick<ServerDependencies, 'database' | 'getCurrentTime'>,
  version: string,
  text: NoticeText,
): Promise<void> {
  const reference = getCollection(database, 'releaseNotices', noticeSchema).doc(deriveId(version));
  return runOptimisticTransaction(database, async (transaction) => {
    const existingNotice = await transaction.get(reference);
    transaction.set(reference, {
      ...text,
      id: reference.id,
      hospitalId: null,
      departmentId: null,
      kind: 'release',
      authorId: null,
      authorName: null,
      createdAt: existingNotice?.createdAt ?? getCurrentTime(),
    });
  });
}
