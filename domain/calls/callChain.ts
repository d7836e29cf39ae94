import { union } from 'es-toolkit';
import type { ReasonKey } from '../model/call';
import {
  DEFAULT_CHAINS,
  DEFAULT_REPEAT_SECONDS,
  toRoleTarget,
  type ChainTarget,
  type ChainType,
  type StepSettings,
} from '../model/chain';
import type { Department } from '../model/hospital';
import { listTargetRecipients, type StaffDirectory } from './staffDirectory';
import { isAnyoneAvailable } from './stepRecipients';

/** The hospital's settings for one type of call. */
export interface ChainSources {
  callType: ChainType;
  /** Empty if the stored chain is missing or invalid. */
  hospitalSteps: StepSettings[];
  emergencyRoleIds: string[];
}

export function addFirstStepTargets(steps: StepSettings[], targets: ChainTarget[]): StepSettings[] {
  return steps.map((step, index) =>
    index === 0 ? { ...step, targets: union(step.targets, targets) } : step,
  );
}

/** The department's chain, or else the hospital's. Roles that receive emergencies join step 1. */
export function buildDepartmentChain(
  { callType, hospitalSteps, emergencyRoleIds }: ChainSources,
  department: Pick<Department, 'chains'> | undefined,
): StepSettings[] {
  const steps =
    department?.chains[callType] ??
    (hospitalSteps.length > 0 ? hospitalSteps : DEFAULT_CHAINS[callType]);
  if (callType === 'regular') return steps;
  return addFirstStepTargets(steps, emergencyRoleIds.map(toRoleTarget));
}

/** The displaced targets join step 2, which a chain of one step gains at its first repeat. */
export function replaceFirstStepTargets(
  steps: StepSettings[],
  target: ChainTarget,
): StepSettings[] {
  const [firstStep, ...laterSteps] = steps;
  if (firstStep === undefined) return steps;
  const repeatStep = {
    ...firstStep,
    afterSeconds: firstStep.repeatEverySeconds ?? DEFAULT_REPEAT_SECONDS,
  };
  return [
    { ...firstStep, targets: [target] },
    ...addFirstStepTargets(laterSteps.length > 0 ? laterSteps : [repeatStep], firstStep.targets),
  ];
}

/** The chain that a new call copies. A regular one starts with its reason's role, if one is available. */
export async function buildCallChain(
  sources: ChainSources,
  { department, reasonKey }: { department: Department; reasonKey: ReasonKey | null },
  directory: StaffDirectory,
): Promise<StepSettings[]> {
  const steps = buildDepartmentChain(sources, department);
  const roleId = reasonKey && department.reasonRoleIds[reasonKey];
  if (!roleId || sources.callType === 'emergency') return steps;
  const target = toRoleTarget(roleId);
  const roleStaff = await listTargetRecipients(directory, [target]);
  const isRoleAvailable = await isAnyoneAvailable(directory, roleStaff);
  return isRoleAvailable ? replaceFirstStepTargets(steps, target) : steps;
}
