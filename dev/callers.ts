import { randomUUID } from 'node:crypto';
import type { Caller } from '../functions/src/core/operations';

export const SIGNED_OUT_CALLER: Caller = {
  uid: null,
  hospitalId: null,
  isSharedPost: false,
  bedsideHospitalId: null,
  signInVersion: 0,
  signInId: null,
  ipAddress: '192.0.2.1',
};

export function createPatientCaller(uid = `patient-${randomUUID()}`): Caller & { uid: string } {
  return { ...SIGNED_OUT_CALLER, uid };
}

export function createStaffCaller(staff: {
  id: string;
  hospitalId: string;
  signInVersion?: number;
}): Caller {
  const { id, hospitalId, signInVersion = 0 } = staff;
  return { ...SIGNED_OUT_CALLER, uid: id, hospitalId, signInVersion };
}

export function createSharedPostCaller(device: { id: string; hospitalId: string }): Caller {
  return { ...createStaffCaller(device), isSharedPost: true };
}
