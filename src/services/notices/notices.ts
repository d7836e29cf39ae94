import { noticeSchema, type Notice } from '../../../domain/model/notice';
import type { Staff } from '../../../domain/model/staff';
import type { NoticeText } from '../../../domain/requests/notices';
import { updateDocument } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import { SERVER_TIME, type QuerySpec } from '../firebase/types';
import { buildStaffRef } from '../staff/staff';

export function buildTeamNoticeQuery(hospitalId: string): QuerySpec<Notice> {
  return {
    path: getHospitalPath(hospitalId, 'notices'),
    schema: noticeSchema,
    orderBy: [['createdAt', 'desc']],
    limit: 50,
  };
}

export function buildReleaseNoticeQuery(): QuerySpec<Notice> {
  return {
    path: 'releaseNotices',
    schema: noticeSchema,
    orderBy: [['createdAt', 'desc']],
    limit: 10,
  };
}

export function markNoticesRead(hospitalId: string, staffId: string): Promise<void> {
  const { path } = buildStaffRef(hospitalId, staffId);
  return updateDocument<Staff>(path, { noticesReadAt: SERVER_TIME });
}

export async function postNotice(text: NoticeText, idempotencyKey: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'postNotice', { ...text, idempotencyKey });
}

export async function deleteNotice(noticeId: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'deleteNotice', { noticeId });
}
