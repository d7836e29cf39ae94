import type { TFunction } from 'i18next';
import { BUILT_IN_TARGETS, getTargetRoleId, type ChainTarget } from '../../../domain/model/chain';
import type { BuiltInRole, Role } from '../../../domain/model/staff';
import { sortRoles } from '../../hooks/useAssignmentOptions';
import { getRoleName } from '../../i18n/labels';
import type { SelectOption } from '../common/ChipGroup';

const BUILT_IN_TARGET_KEYS = {
  assigned_nurse: 'chains.assignedNurse',
  department_nurses: 'chains.departmentNurses',
  head_nurse: 'role.head_nurse',
  on_call_doctor: 'role.on_call_doctor',
  whole_hospital: 'chains.wholeHospital',
} as const;

const ROLES_WITH_BUILT_IN_TARGET: (BuiltInRole | null)[] = [
  'nurse',
  'head_nurse',
  'on_call_doctor',
];

export function getTargetName(t: TFunction, target: ChainTarget, roles: Role[]): string {
  const builtInTarget = BUILT_IN_TARGETS.find((name) => name === target);
  if (builtInTarget) return t(BUILT_IN_TARGET_KEYS[builtInTarget]);
  const role = roles.find(({ id }) => id === getTargetRoleId(target));
  return role ? getRoleName(t, role) : t('errors.not_found');
}

/** Includes `selectedTargets`, so that a role deleted meanwhile can be deselected. */
export function getTargetOptions(
  t: TFunction,
  roles: Role[],
  selectedTargets: ChainTarget[],
): SelectOption<ChainTarget>[] {
  const roleTargets = sortRoles(roles)
    .filter((role) => !ROLES_WITH_BUILT_IN_TARGET.includes(role.builtIn))
    .map((role): ChainTarget => `role:${role.id}`);
  const targets = new Set([...BUILT_IN_TARGETS, ...roleTargets, ...selectedTargets]);
  return [...targets].map((value) => ({ value, label: getTargetName(t, value, roles) }));
}

/** Whole minutes from two minutes on, otherwise seconds. */
export function formatStepDuration(t: TFunction, seconds: number): string {
  return seconds >= 120 && seconds % 60 === 0
    ? t('chains.minutes', { number: seconds / 60 })
    : t('chains.seconds', { number: seconds });
}
