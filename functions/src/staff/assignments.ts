import { compact } from 'es-toolkit';
import { RequestError } from '../../../domain/errors';
import type { Department } from '../../../domain/model/hospital';
import type { Role, Staff } from '../../../domain/model/staff';
import { readDocument, type HospitalCollections } from '../core/collections';

type AssignmentIds = Pick<Staff, 'roleIds' | 'departmentIds'>;

/** A person's roles and departments. */
interface Assignment {
  roles: Role[];
  departments: Department[];
}

/** Omits departments that no longer exist. */
export async function readDepartments(
  { departments }: HospitalCollections,
  departmentIds: string[],
): Promise<Department[]> {
  return compact(await Promise.all(departmentIds.map((id) => readDocument(departments.doc(id)))));
}

/** Omits roles and departments that no longer exist. */
export async function readAssignment(
  collections: HospitalCollections,
  { roleIds, departmentIds }: AssignmentIds,
): Promise<Assignment> {
  const [roles, departments] = await Promise.all([
    Promise.all(roleIds.map((id) => readDocument(collections.roles.doc(id)))),
    readDepartments(collections, departmentIds),
  ]);
  return { roles: compact(roles), departments };
}

export async function readRequiredAssignment(
  collections: HospitalCollections,
  ids: AssignmentIds,
): Promise<Assignment> {
  const assignment = await readAssignment(collections, ids);
  if (
    assignment.roles.length < ids.roleIds.length ||
    assignment.departments.length < ids.departmentIds.length
  ) {
    throw new RequestError('not_found', 'An id in roleIds or departmentIds does not exist');
  }
  return assignment;
}

/** The values for the log. They are sorted, so that a new order is not a change. */
export function describeAssignment({ roles, departments }: Assignment) {
  return {
    roleIds: roles.map((role) => role.builtIn ?? role.name).sort(),
    departmentIds: departments.map(({ name }) => name).sort(),
  };
}
