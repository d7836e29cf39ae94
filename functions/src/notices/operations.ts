import { noticeSchemas, type NoticeResults } from '../../../domain/requests/notices';
import { defineOperations } from '../core/operations';

export const noticeOperations = defineOperations<typeof noticeSchemas, NoticeResults>(
  noticeSchemas,
  {},
);
