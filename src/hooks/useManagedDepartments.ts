import { listManagedDepartments } from '../../domain/accounts/management';
import type { Department } from '../../domain/model/hospital';
import { useMemberSession } from './useSession';

/** Sorted by name: all for an administrator, her own for a head nurse, none for anyone else. */
export function useManagedDepartments(): Department[] {
  const session = useMemberSession();
  if (session.status !== 'staff') return [];
  return listManagedDepartments(session.staff, session.departments);
}
