import { useTranslation } from 'react-i18next';
import { BUILT_IN_ROLES, type Role } from '../../domain/model/staff';
import { compareLabels } from '../../domain/text';
import { getRoleName } from '../i18n/labels';
import { useStaffSession } from './useSession';

/** Built-in roles in their fixed order, then custom roles by name. */
export function sortRoles(roles: Role[]): Role[] {
  const getSortIndex = ({ builtIn }: Role) =>
    builtIn === null ? BUILT_IN_ROLES.length : BUILT_IN_ROLES.indexOf(builtIn);
  return [...roles].sort(
    (first, second) =>
      getSortIndex(first) - getSortIndex(second) || compareLabels(first.name, second.name),
  );
}

function selectOptions(options: { value: string; label: string }[], ids: string[]) {
  return options.filter(({ value }) => ids.includes(value));
}

/** The hospital's roles and departments, for choosing and for describing a person's own. */
export function useAssignmentOptions() {
  const { t } = useTranslation();
  const { roles, departments } = useStaffSession();
  const roleOptions = sortRoles(roles).map((role) => ({
    value: role.id,
    label: getRoleName(t, role),
  }));
  const departmentOptions = departments.map(({ id, name }) => ({ value: id, label: name }));
  const getDepartmentNames = (ids: string[]) =>
    selectOptions(departmentOptions, ids).map(({ label }) => label);

  return {
    roleOptions,
    departmentOptions,
    /** A hospital with one department has nothing to choose. */
    defaultDepartmentIds: departments.length === 1 ? departments.map(({ id }) => id) : [],
    getRoleNames: (ids: string[]) => selectOptions(roleOptions, ids).map(({ label }) => label),
    getDepartmentNames,
    /** For a row's subtitle. Empty in a hospital with one department. */
    describeDepartments: (ids: string[]) =>
      departments.length > 1 ? getDepartmentNames(ids).join(', ') : '',
    /** Drops the ids of deleted roles and departments, which a form could not deselect. */
    getExistingIds: (ids: { roleIds: string[]; departmentIds: string[] }) => ({
      roleIds: selectOptions(roleOptions, ids.roleIds).map(({ value }) => value),
      departmentIds: selectOptions(departmentOptions, ids.departmentIds).map(({ value }) => value),
    }),
  };
}
