import { ROLE_TARGET_PREFIX, type ChainTarget } from '../model/chain';
import type { Staff } from '../model/staff';
import { isOnShiftIn } from '../shifts/shiftStatus';

/** On-call doctors cover the hospital; other roles, the departments where they are on shift. */
function matchesTarget(member: Staff, target: ChainTarget, departmentId: string): boolean {
  const hasDepartmentRole = (roleId: string) =>
    member.roleIds.includes(roleId) && isOnShiftIn(member, departmentId);

  switch (target) {
    case 'whole_hospital':
      return true;
    case 'on_call_doctor':
      return member.roleIds.includes('on_call_doctor');
    // `listStepRecipients` narrows this target to the bed's nurse if she is available.
    case 'assigned_nurse':
    case 'department_nurses':
      return hasDepartmentRole('nurse');
    case 'head_nurse':
      return hasDepartmentRole('head_nurse');
    default:
      return hasDepartmentRole(target.slice(ROLE_TARGET_PREFIX.length));
  }
}

/** Whether a whole-hospital alert or the fallback reaches this person. */
export function acceptsBroadcast(member: Pick<Staff, 'onShift' | 'alertWhenOffShift'>): boolean {
  return member.onShift || member.alertWhenOffShift;
}

/** The members that `targets` reach now. Only `whole_hospital` reaches people who are off shift. */
export function selectRecipients(
  staff: Staff[],
  targets: ChainTarget[],
  departmentId: string,
): Staff[] {
  const isAvailable = (member: Staff, target: ChainTarget) =>
    target === 'whole_hospital' ? acceptsBroadcast(member) : member.onShift;

  return staff.filter(
    (member) =>
      member.status === 'active' &&
      targets.some(
        (target) => isAvailable(member, target) && matchesTarget(member, target, departmentId),
      ),
  );
}
