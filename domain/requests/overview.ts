import { emptyInputSchema } from '../fields';
import type { LocalInterval } from '../shifts/gaps';

/** For administrators, who may not list the calls of other departments: these return only counts. */
export const overviewSchemas = {
  getDepartmentActivity: emptyInputSchema,
  getPendingTasks: emptyInputSchema,
};

/** Calls count once for each bed, and test calls not at all. */
export interface DepartmentActivity {
  departmentId: string;
  openCallCount: number;
  waitingCallCount: number;
  /** Open emergencies and urgent alerts, accepted or not. */
  urgentCallCount: number;
  onShiftCount: number;
}

export interface PendingTasks {
  /** The earliest gap of each department that has one in the next days. */
  scheduleGaps: { departmentId: string; gap: LocalInterval }[];
  /** Shared posts, bedside devices, and one for each person on shift with no device online. */
  offlineDeviceCount: number;
  untestedCallPoints: { departmentId: string; count: number }[];
}

export interface OverviewResults {
  getDepartmentActivity: { departments: DepartmentActivity[] };
  getPendingTasks: PendingTasks;
}
