import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import type { Caller } from '../../functions/src/core/operations';
import { createStaffCaller } from '../callers';
import { DEMO_ADMIN, DEMO_HOSPITAL_ID } from './demoData';

export function createDemoStaffCaller(staffId: string): Caller {
  return createStaffCaller({ id: staffId, hospitalId: DEMO_HOSPITAL_ID });
}

export function getDemoStaffId(login: string): string {
  return getStaffId(DEMO_HOSPITAL_ID, login);
}

export const ADMIN_CALLER = createDemoStaffCaller(getDemoStaffId(DEMO_ADMIN.login));
