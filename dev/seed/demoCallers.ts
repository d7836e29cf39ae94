import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import type { Caller } from '../../functions/src/core/operations';
import { DEMO_ADMIN, DEMO_HOSPITAL_ID } from './demoData';

export function createDemoCaller(
  uid: string,
  hospitalId: string | null = DEMO_HOSPITAL_ID,
): Caller {
  return {
    uid,
    hospitalId,
    isSharedPost: false,
    bedsideHospitalId: null,
    signInVersion: 0,
    signInId: null,
    ipAddress: '127.0.0.1',
  };
}

export function getDemoStaffId(login: string): string {
  return getStaffId(DEMO_HOSPITAL_ID, login);
}

export const ADMIN_CALLER = createDemoCaller(getDemoStaffId(DEMO_ADMIN.login));
