import { uniq } from 'es-toolkit';
import {
  DEFAULT_CHAINS,
  type ChainTarget,
  type ChainType,
  type StepSettings,
} from '../model/chain';
import type { Department } from '../model/hospital';

/** The hospital's settings for one type of call. */
export interface ChainSources {
  callType: ChainType;
  /** Empty if the stored chain is missing or invalid. */
  hospitalSteps: StepSettings[];
  emergencyRoleIds: string[];
}

function toRoleTarget(roleId: string): ChainTarget {
  return `role:${roleId}`;
}

/** Adds the roles that receive emergencies to the first step, and ignores assignments. */
function buildEmergencyChain(steps: StepSettings[], emergencyRoleIds: string[]): StepSettings[] {
  return steps.map((step, index) => {
    const targets = step.targets.map((target) =>
      target === 'assigned_nurse' ? 'department_nurses' : target,
    );
    const roleTargets = index === 0 ? emergencyRoleIds.map(toRoleTarget) : [];
    return { ...step, targets: uniq([...targets, ...roleTargets]) };
  });
}

/** The chain that a call copies: the department's, or else the hospital's. */
export function buildCallChain(
  { callType, hospitalSteps, emergencyRoleIds }: ChainSources,
  department: Pick<Department, 'chains'> | undefined,
): StepSettings[] {
  const steps =
    department?.chains[callType] ??
    (hospitalSteps.length > 0 ? hospitalSteps : DEFAULT_CHAINS[callType]);
  return callType === 'emergency' ? buildEmergencyChain(steps, emergencyRoleIds) : steps;
}
