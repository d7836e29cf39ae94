import { departmentSchema, type Department } from '../../../domain/model/hospital';
import { BULK_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import { addIdempotencyKeys } from '../idempotencyKeys';

export const createDepartment = addIdempotencyKeys(defineAdminOperation('createDepartment'));
export const updateDepartment = defineAdminOperation('updateDepartment');
export const deleteDepartment = defineAdminOperation('deleteDepartment', BULK_TIMEOUT_MS);

export function buildDepartmentQuery(hospitalId: string): QuerySpec<Department> {
  return { path: getHospitalPath(hospitalId, 'departments'), schema: departmentSchema };
}
