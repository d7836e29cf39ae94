import type { Staff } from '../model/staff';

type ShiftStatus = Pick<Staff, 'onShift' | 'shiftDepartmentIds' | 'departmentIds'>;

/** Empty when off shift, and for a person who is on shift but belongs to no department. */
export function listShiftDepartmentIds(staff: ShiftStatus): string[] {
  if (!staff.onShift) return [];
  return staff.departmentIds.filter((id) => staff.shiftDepartmentIds?.includes(id) ?? true);
}

export function isOnShiftIn(staff: ShiftStatus, departmentId: string): boolean {
  return listShiftDepartmentIds(staff).includes(departmentId);
}

/** The shift's departments after it ends in `endedIds`, or null if the person is then off shift. */
export function subtractShiftDepartments(staff: ShiftStatus, endedIds: string[]): string[] | null {
  const currentIds = listShiftDepartmentIds(staff);
  const remainingIds = currentIds.filter((id) => !endedIds.includes(id));
  const hasEndedLastDepartment = currentIds.length > 0 && remainingIds.length === 0;
  return !staff.onShift || hasEndedLastDepartment ? null : remainingIds;
}

/**
 * The staff fields for a shift in `departmentIds`, where null means off shift. An assignment lasts
 * only while the shift continues in its department, and a break while it continues anywhere.
 */
export function buildShiftFields(staff: Staff, departmentIds: string[] | null, now: Date) {
  const continuesIn = (id: string) => isOnShiftIn(staff, id) && departmentIds?.includes(id);
  return {
    onShift: departmentIds !== null,
    // The shift of a person without departments covers those that they join during it.
    shiftDepartmentIds: departmentIds?.length ? departmentIds : null,
    bedAssignments: staff.bedAssignments.map((assignment) =>
      continuesIn(assignment.departmentId)
        ? assignment
        : { ...assignment, endedAt: assignment.endedAt ?? now },
    ),
    breakEndsAt: staff.onShift && departmentIds !== null ? staff.breakEndsAt : null,
  };
}
