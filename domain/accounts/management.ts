import type { Staff } from '../model/staff';

type ManagerFields = Pick<Staff, 'isAdmin' | 'roleIds' | 'departmentIds'>;

/** True for an administrator and for the department's head nurse. firestore.rules mirrors this. */
export function canManageDepartment(staff: ManagerFields, departmentId: string): boolean {
  const isHeadNurse = staff.roleIds.includes('head_nurse');
  return staff.isAdmin || (isHeadNurse && staff.departmentIds.includes(departmentId));
}

export function listManagedDepartments<Department extends { id: string }>(
  staff: ManagerFields,
  departments: readonly Department[],
): Department[] {
  return departments.filter(({ id }) => canManageDepartment(staff, id));
}
