import { defineAdminOperation } from '../firebase/operations';

export const getDepartmentActivity = defineAdminOperation('getDepartmentActivity');
export const getPendingTasks = defineAdminOperation('getPendingTasks');
