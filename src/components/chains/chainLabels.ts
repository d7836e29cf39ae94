import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import {
  BUILT_IN_TARGETS,
  getTargetRoleId,
  toRoleTarget,
  type ChainTarget,
  type ChainType,
  type StepSettings,
} from '../../../domain/model/chain';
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
  callType: ChainType,
  selectedTargets: ChainTarget[],
): SelectOption<ChainTarget>[] {
  const roleTargets = sortRoles(roles)
    .filter((role) => !ROLES_WITH_BUILT_IN_TARGET.includes(role.builtIn))
    .map((role) => toRoleTarget(role.id));
  // Emergencies ignore assignments.
  const builtInTargets = BUILT_IN_TARGETS.filter(
    (target) => callType === 'regular' || target !== 'assigned_nurse',
  );
  const targets = new Set([...builtInTargets, ...roleTargets, ...selectedTargets]);
  return [...targets].map((value) => ({ value, label: getTargetName(t, value, roles) }));
}

/** Whole minutes from two minutes on, otherwise seconds. */
export function formatStepDuration(t: TFunction, seconds: number): string {
  return seconds >= 120 && seconds % 60 === 0
    ? t('chains.minutes', { number: seconds / 60 })
    : t('chains.seconds', { number: seconds });
}

export function formatStartTime(t: TFunction, afterSeconds: number): string {
  if (afterSeconds === 0) return t('chains.atOnce');
  return t('chains.after', { duration: formatStepDuration(t, afterSeconds) });
}

/** One line for each step. */
export function describeChain(t: TFunction, steps: StepSettings[], roles: Role[]): string {
  const describeStep = ({ afterSeconds, targets, loud, repeatEverySeconds }: StepSettings) =>
    compact([
      formatStartTime(t, afterSeconds),
      targets.map((target) => getTargetName(t, target, roles)).join(', '),
      loud && t('chains.loud'),
      repeatEverySeconds !== null &&
        t('chains.every', { duration: formatStepDuration(t, repeatEverySeconds) }),
    ]).join(' · ');
  return steps.map(describeStep).join('\n');
}
