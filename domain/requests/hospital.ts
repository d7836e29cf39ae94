export const hospitalSchemas = {};
export type HospitalResults = object;
export type HospitalErrorCode = never;
