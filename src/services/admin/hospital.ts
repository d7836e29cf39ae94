import { hospitalSchema, type Hospital } from '../../../domain/model/hospital';
import { ACCOUNT_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { DocumentRef } from '../firebase/types';

export const updateHospital = defineAdminOperation('updateHospital');
export const updateAlertSettings = defineAdminOperation('updateAlertSettings');
export const recordSheetsPrinted = defineAdminOperation('recordSheetsPrinted');
export const replaceRecoveryCode = defineAdminOperation('replaceRecoveryCode', ACCOUNT_TIMEOUT_MS);

export function buildHospitalRef(hospitalId: string): DocumentRef<Hospital> {
  return { path: getHospitalPath(hospitalId), schema: hospitalSchema };
}
