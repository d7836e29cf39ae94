import { staffAdminSchemas, type StaffAdminResults } from '../../../domain/requests/accounts';
import { defineOperations } from '../core/operations';
import type { StaffContext } from '../core/authorization';

export const staffAdminOperations = defineOperations<
  typeof staffAdminSchemas,
  StaffAdminResults,
  StaffContext
>(staffAdminSchemas, {});
