import { partition } from 'es-toolkit';
import type { Staff } from '../../domain/model/staff';
import { subtractShiftDepartments } from '../../domain/shifts/shiftStatus';
import { useAssignedBeds } from './careTeams/useAssignedBeds';
import { useOpenCalls } from './useOpenCalls';

export type ShiftHoldings = ReturnType<typeof useShiftHoldings>;

/** The calls and beds that leave this person when their shift ends in `departmentIds`. */
export function useShiftHoldings(staff: Staff, departmentIds: string[]) {
  const isWholeShift = subtractShiftDepartments(staff, departmentIds) === null;
  const heldCalls = useOpenCalls().calls.filter(
    ({ holderStaffId, departmentId }) =>
      holderStaffId === staff.id && (isWholeShift || departmentIds.includes(departmentId)),
  );
  const [closedCalls, releasedCalls] = partition(
    heldCalls,
    ({ status }) => status === 'with_patient',
  );
  const beds = useAssignedBeds(staff, departmentIds);
  return { releasedCalls, closedCalls, beds, isEmpty: heldCalls.length + beds.count === 0 };
}
