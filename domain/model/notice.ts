import type { Staff } from './staff';

export const MAX_NOTICE_TITLE_LENGTH = 100;
export const MAX_NOTICE_BODY_LENGTH = 2000;

/** A team message of one hospital, or release news for all of them. */
export interface Notice {
  id: string;
  /** Null for release news, as is the author. */
  hospitalId: string | null;
  kind: 'team' | 'release';
  title: string;
  body: string;
  authorId: string | null;
  authorName: string | null;
  createdAt: Date;
}

export function canPostNotices(staff: Pick<Staff, 'isAdmin' | 'roleIds'>): boolean {
  return staff.isAdmin || staff.roleIds.includes('head_nurse');
}

export function canDeleteNotice(staff: Pick<Staff, 'id' | 'isAdmin'>, notice: Notice): boolean {
  return notice.kind === 'team' && (staff.isAdmin || notice.authorId === staff.id);
}

export function isNoticeUnread(
  notice: Notice,
  reader: Pick<Staff, 'id' | 'noticesReadAt'>,
): boolean {
  if (notice.authorId === reader.id) return false;
  return reader.noticesReadAt === null || notice.createdAt > reader.noticesReadAt;
}
