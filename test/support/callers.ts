import { randomUUID } from 'node:crypto';
import { getSignInVersion, type Staff } from '../../domain/model/staff';
import type { Caller } from '../../functions/src/core/operations';

export const SIGNED_OUT_CALLER: Caller = {
  uid: null,
  hospitalId: null,
  isSharedPost: false,
  signInVersion: 0,
  ipAddress: '192.0.2.1',
};

export function createPatientCaller(uid = `patient-${randomUUID()}`): Caller & { uid: string } {
  return { ...SIGNED_OUT_CALLER, uid };
}

export function createStaffCaller(
  staff: Pick<Staff, 'id' | 'hospitalId' | 'signInVersion'>,
): Caller {
  const { id, hospitalId } = staff;
  return { ...SIGNED_OUT_CALLER, uid: id, hospitalId, signInVersion: getSignInVersion(staff) };
}

export function createSharedPostCaller(device: { id: string; hospitalId: string }): Caller {
  return { ...createStaffCaller(device), isSharedPost: true };
}
