import { overviewSchemas, type OverviewResults } from '../../../domain/requests/overview';
import type { StaffContext } from '../core/authorization';
import { defineOperations } from '../core/operations';
import { getDepartmentActivity } from './departmentActivity';
import { getPendingTasks } from './pendingTasks';

export const overviewOperations = defineOperations<
  typeof overviewSchemas,
  OverviewResults,
  StaffContext
>(overviewSchemas, { getDepartmentActivity, getPendingTasks });
