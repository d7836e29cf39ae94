import { roleSchema, type Role } from '../../../domain/model/staff';
import { ACCOUNT_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import { addIdempotencyKeys } from '../idempotencyKeys';

export const createRole = addIdempotencyKeys(
  defineAdminOperation('createRole', ACCOUNT_TIMEOUT_MS),
);
export const updateRole = defineAdminOperation('updateRole', ACCOUNT_TIMEOUT_MS);
export const deleteRole = defineAdminOperation('deleteRole', ACCOUNT_TIMEOUT_MS);

export function buildRoleQuery(hospitalId: string): QuerySpec<Role> {
  return { path: getHospitalPath(hospitalId, 'roles'), schema: roleSchema };
}
