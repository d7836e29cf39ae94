import { uniqBy } from 'es-toolkit';
import { getRoleNameKey } from '../../../domain/accounts/builtInRoleNames';
import type { Selection, StaffPreviewRow } from '../../../domain/staffImport/staffPreview';
import { foldText } from '../../../domain/text';
import { createDepartment } from '../admin/departments';
import { BULK_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { createRole } from './roles';

const importStaff = defineAdminOperation('importStaff', BULK_TIMEOUT_MS);

/** Creates each new name once. Resolves to a function that returns all the ids of a selection. */
async function createNewNames(
  selections: Selection[],
  getKey: (name: string) => string,
  create: (name: string) => Promise<string>,
): Promise<(selection: Selection) => string[]> {
  const idsByKey = new Map<string, string>();
  // One at a time, because concurrent configuration edits conflict on the server.
  for (const name of uniqBy(
    selections.flatMap(({ newNames }) => newNames),
    getKey,
  )) {
    idsByKey.set(getKey(name), await create(name));
  }
  return ({ ids, newNames }) => [
    ...ids,
    ...newNames.flatMap((name) => idsByKey.get(getKey(name)) ?? []),
  ];
}

/**
 * Resolves to the number of accounts created. After a failure, the preview knows the roles,
 * departments and accounts that exist, so that a second attempt adds the rest.
 */
export async function importStaffRows(rows: StaffPreviewRow[]): Promise<number> {
  const getRoleIds = await createNewNames(
    rows.map((row) => row.roles),
    getRoleNameKey,
    async (name) => (await createRole({ name, receivesEmergency: false })).roleId,
  );
  const getDepartmentIds = await createNewNames(
    rows.map((row) => row.departments),
    foldText,
    async (name) => (await createDepartment({ name, stationPhone: '' })).departmentId,
  );
  const people = rows.map(({ displayName, login, roles, departments }) => ({
    displayName,
    login,
    roleIds: getRoleIds(roles),
    departmentIds: getDepartmentIds(departments),
  }));
  return (await importStaff({ people })).createdCount;
}
