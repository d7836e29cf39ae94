import * as v from 'valibot';
import type { Staff } from './staff';
import { dateSchema } from './document';

export const MAX_NOTICE_TITLE_LENGTH = 100;
export const MAX_NOTICE_BODY_LENGTH = 2000;

/** A team message to a hospital or one of its departments, or release news for all hospitals. */
export const noticeSchema = v.object({
  id: v.string(),
  /** Null for release news, as is the author. */
  hospitalId: v.nullable(v.string()),
  /** Null unless the message is for one department. */
  departmentId: v.optional(v.nullable(v.string()), null),
  kind: v.picklist(['team', 'release']),
  title: v.string(),
  body: v.string(),
  authorId: v.nullable(v.string()),
  authorName: v.nullable(v.string()),
  createdAt: dateSchema,
});
export type Notice = v.InferOutput<typeof noticeSchema>;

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
