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
