import type { TFunction } from 'i18next';
import { RequestError } from '../../domain/errors';
import type { Role } from '../../domain/model/staff';

export function describeError(t: TFunction, error: unknown): string {
  return error instanceof RequestError
    ? t(`errors.${error.code}`, error.params)
    : t('errors.internal');
}

export function getRoleName(t: TFunction, role: Pick<Role, 'builtIn' | 'name'>): string {
  return role.builtIn === null ? role.name : t(`role.${role.builtIn}`);
}

/** In the order of `roles`. An id of a deleted role is skipped. */
export function listRoleNames(t: TFunction, roles: Role[], roleIds: string[]): string[] {
  return roles.filter(({ id }) => roleIds.includes(id)).map((role) => getRoleName(t, role));
}
