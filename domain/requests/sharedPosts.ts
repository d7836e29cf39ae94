export const sharedPostSchemas = {};
export type SharedPostResults = object;
export type SharedPostErrorCode = never;
