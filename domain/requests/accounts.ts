export const accountSchemas = {};
export type AccountResults = object;
export const staffAdminSchemas = {};
export type StaffAdminResults = object;
export type AccountErrorCode = never;
