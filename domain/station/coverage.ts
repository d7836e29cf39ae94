import { buildDepartmentChain } from '../calls/callChain';
import { selectRecipients } from '../calls/recipients';
import { getChain } from '../chains/chainEditing';
import { CHAIN_TYPES, type ChainStep } from '../model/chain';
import type { Department } from '../model/hospital';
import type { Role, Staff } from '../model/staff';
import { isOnShiftIn } from '../shifts/shiftStatus';

export function isDepartmentStaffed(departmentId: string, staff: Staff[]): boolean {
  return staff.some((member) => isOnShiftIn(member, departmentId));
}

/** Whether each of the department's chains has a step that alerts one of `onlineStaff` on shift there. */
export function isDepartmentCovered(
  department: Department,
  onlineStaff: Staff[],
  { chainSteps, roles }: { chainSteps: ChainStep[]; roles: Role[] },
): boolean {
  const candidates = onlineStaff.filter((member) => isOnShiftIn(member, department.id));
  const emergencyRoleIds = roles.filter((role) => role.receivesEmergency).map(({ id }) => id);
  return CHAIN_TYPES.every((callType) => {
    const hospitalSteps = getChain(chainSteps, callType);
    const chain = buildDepartmentChain({ callType, hospitalSteps, emergencyRoleIds }, department);
    const targets = chain.flatMap((step) => step.targets);
    return selectRecipients(candidates, targets, department.id).length > 0;
  });
}
