export const chatSchemas = {};
export type ChatResults = object;
export const translationSchemas = {};
export type TranslationResults = object;
export type ChatErrorCode = never;
