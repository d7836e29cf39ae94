import { staffSchema, type Staff } from '../../../domain/model/staff';
import { ACCOUNT_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { DocumentRef, QuerySpec } from '../firebase/types';
import { addIdempotencyKeys } from '../idempotencyKeys';

export const createStaff = addIdempotencyKeys(
  defineAdminOperation('createStaff', ACCOUNT_TIMEOUT_MS),
);
export const updateStaff = defineAdminOperation('updateStaff', ACCOUNT_TIMEOUT_MS);
export const approveJoinRequest = defineAdminOperation('approveJoinRequest', ACCOUNT_TIMEOUT_MS);
export const rejectJoinRequest = defineAdminOperation('rejectJoinRequest', ACCOUNT_TIMEOUT_MS);
export const deactivateStaff = defineAdminOperation('deactivateStaff', ACCOUNT_TIMEOUT_MS);
export const reactivateStaff = defineAdminOperation('reactivateStaff', ACCOUNT_TIMEOUT_MS);
export const resetPassword = defineAdminOperation('resetPassword', ACCOUNT_TIMEOUT_MS);
export const unlockStaff = defineAdminOperation('unlockStaff', ACCOUNT_TIMEOUT_MS);
export const getLockedStaff = defineAdminOperation('getLockedStaff', ACCOUNT_TIMEOUT_MS);

export function buildStaffRef(hospitalId: string, staffId: string): DocumentRef<Staff> {
  return { path: getHospitalPath(hospitalId, 'staff', staffId), schema: staffSchema };
}

export function buildStaffQuery(hospitalId: string): QuerySpec<Staff> {
  return { path: getHospitalPath(hospitalId, 'staff'), schema: staffSchema };
}

/** Everyone but rejected applicants. */
export function buildListedStaffQuery(hospitalId: string): QuerySpec<Staff> {
  return {
    ...buildStaffQuery(hospitalId),
    where: [['status', 'in', ['pending', 'active', 'disabled']]],
  };
}

export function buildActiveStaffQuery(hospitalId: string, limit?: number): QuerySpec<Staff> {
  return { ...buildStaffQuery(hospitalId), where: [['status', '==', 'active']], limit };
}

export function buildOnShiftStaffQuery(hospitalId: string): QuerySpec<Staff> {
  return {
    ...buildStaffQuery(hospitalId),
    where: [
      ['status', '==', 'active'],
      ['onShift', '==', true],
    ],
  };
}

export function buildApplicantQuery(hospitalId: string): QuerySpec<Staff> {
  return { ...buildStaffQuery(hospitalId), where: [['status', '==', 'pending']] };
}

/** The active staff of the departments. `departmentIds` must not be empty. */
export function buildColleagueQuery(hospitalId: string, departmentIds: string[]): QuerySpec<Staff> {
  return {
    ...buildStaffQuery(hospitalId),
    where: [
      ['status', '==', 'active'],
      ['departmentIds', 'array-contains-any', departmentIds],
    ],
  };
}
