import { memoize, uniqBy } from 'es-toolkit';
import { BUILT_IN_ROLE_NAMES, getRoleNameKey } from '../accounts/builtInRoleNames';
import type { Department } from '../model/hospital';
import { BUILT_IN_ROLES, type Role } from '../model/staff';
import { normalizeLabel } from '../rooms/labels';
import { foldText } from '../text';

const LIST_SEPARATOR = /[,;|،，、]/;

/** One role or department as a cell names it. An empty cell is one term with an empty `text`. */
export interface Term {
  kind: 'role' | 'department';
  /** Equal for all spellings that count as one. */
  key: string;
  text: string;
  /** Null if the hospital has none of this name. */
  id: string | null;
}

function createTermReader(
  kind: Term['kind'],
  getKey: (name: string) => string,
  knownNames: { id: string; name: string }[],
): (cell: string) => Term[] {
  const idsByKey = new Map(knownNames.map(({ id, name }) => [getKey(name), id]));
  const createTerm = (text: string): Term => ({
    kind,
    key: `${kind}:${getKey(text)}`,
    text,
    id: idsByKey.get(getKey(text)) ?? null,
  });

  return memoize((cell: string) => {
    // A known name can contain a separator: "Ear, Nose and Throat".
    if (idsByKey.has(getKey(cell))) return [createTerm(cell)];
    const texts = cell.split(LIST_SEPARATOR).map(normalizeLabel).filter(Boolean);
    return uniqBy((texts.length > 0 ? texts : ['']).map(createTerm), ({ key }) => key);
  });
}

/** Built-in roles are recognized in every language. */
export function createRoleReader(roles: Pick<Role, 'id' | 'name'>[]) {
  const builtInNames = Object.values(BUILT_IN_ROLE_NAMES).flatMap((names) =>
    BUILT_IN_ROLES.map((id, index) => ({ id, name: names[index] ?? id })),
  );
  return createTermReader('role', getRoleNameKey, [...builtInNames, ...roles]);
}

export function createDepartmentReader(departments: Pick<Department, 'id' | 'name'>[]) {
  return createTermReader('department', foldText, departments);
}
