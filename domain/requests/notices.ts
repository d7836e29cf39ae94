import { z } from 'zod';
import { idempotencyKeySchema, idSchema } from '../fields';
import { MAX_NOTICE_BODY_LENGTH, MAX_NOTICE_TITLE_LENGTH } from '../model/notice';

export const noticeTextSchema = z.strictObject({
  title: z.string('required').trim().min(1, 'required').max(MAX_NOTICE_TITLE_LENGTH, 'tooLong'),
  body: z.string('required').trim().min(1, 'required').max(MAX_NOTICE_BODY_LENGTH, 'tooLong'),
});
export type NoticeText = z.output<typeof noticeTextSchema>;

/** A null `departmentId` addresses the whole hospital. */
const teamNoticeSchema = noticeTextSchema.extend({
  departmentId: idSchema.nullable().default(null),
});
export type TeamNoticeInput = z.output<typeof teamNoticeSchema>;

export const noticeSchemas = {
  postNotice: teamNoticeSchema.extend({ idempotencyKey: idempotencyKeySchema }),
  deleteNotice: z.strictObject({ noticeId: idSchema }),
};
export type NoticeResults = object;
