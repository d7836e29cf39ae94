import { noticeSchema, type Notice } from '../../../domain/model/notice';
import type { Staff } from '../../../domain/model/staff';
import type { TeamNoticeInput } from '../../../domain/requests/notices';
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

/** An administrator reads those of every department. Null for anyone else without a department. */
export function buildDepartmentNoticeQuery(staff: Staff): QuerySpec<Notice> | null {
  if (!staff.isAdmin && staff.departmentIds.length === 0) return null;
  return {
    path: getHospitalPath(staff.hospitalId, 'departmentNotices'),
    schema: noticeSchema,
    where: staff.isAdmin ? [] : [['departmentId', 'in', staff.departmentIds]],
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

export async function postNotice(input: TeamNoticeInput, idempotencyKey: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'postNotice', { ...input, idempotencyKey });
}

export async function deleteNotice(noticeId: string): Promise<void> {
  await sendRequest('handleAccountRequest', 'deleteNotice', { noticeId });
}
