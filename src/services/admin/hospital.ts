import { ACCOUNT_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';

export const updateHospital = defineAdminOperation('updateHospital');
export const updateAlertSettings = defineAdminOperation('updateAlertSettings');
export const recordSheetsPrinted = defineAdminOperation('recordSheetsPrinted');
export const replaceRecoveryCode = defineAdminOperation('replaceRecoveryCode', ACCOUNT_TIMEOUT_MS);
