import { noticeSchemas, type NoticeResults } from '../../../domain/requests/notices';
import { defineOperations } from '../core/operations';
import { deleteNotice, postNotice } from './teamNotices';

export const noticeOperations = defineOperations<typeof noticeSchemas, NoticeResults>(
  noticeSchemas,
  { postNotice, deleteNotice },
);
