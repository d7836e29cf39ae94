import { useStore } from 'zustand';
import { canManageDepartment } from '../../domain/accounts/management';
import { listAssignedRoomIds } from '../../domain/careTeams/assignments';
import type { Department } from '../../domain/model/hospital';
import { isOnShiftIn } from '../../domain/shifts/shiftStatus';
import { lastDepartmentStore, saveLastDepartment } from '../services/admin/lastDepartment';
import { useAppNavigation, useRouteParams } from './navigation/useAppNavigation';
import { useMemberSession } from './useSession';

type DepartmentRouteName = 'AdminShifts' | 'AdminRosterImport' | 'AssignBeds' | 'CallPoints';

/**
 * The one of `departments` that a screen shows, which is the first of these that exists: the
 * route's, a manager's last choice, one where the person has beds, is on shift or belongs, any.
 */
export function useSelectedDepartment(departments: Department[]) {
  const navigation = useAppNavigation();
  const routeId = useRouteParams<DepartmentRouteName>()?.departmentId;
  const session = useMemberSession();
  const staff = session.status === 'staff' ? session.staff : undefined;
  const { choice } = useStore(lastDepartmentStore);
  const lastId = choice?.memberId === staff?.id ? choice?.departmentId : undefined;

  function selectDepartment(departmentId: string): void {
    navigation.setParams({ departmentId });
    if (staff && canManageDepartment(staff, departmentId))
      saveLastDepartment({ memberId: staff.id, departmentId });
  }

  const department =
    departments.find(({ id }) => id === routeId) ??
    departments.find(({ id }) => id === lastId) ??
    departments.find(({ id }) => staff && listAssignedRoomIds(staff, id).length > 0) ??
    departments.find(({ id }) => staff && isOnShiftIn(staff, id)) ??
    departments.find(({ id }) => staff?.departmentIds.includes(id)) ??
    departments[0];
  return { department, selectDepartment };
}
