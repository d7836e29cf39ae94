export const noticeSchemas = {};
export type NoticeResults = object;
export type NoticeErrorCode = never;
