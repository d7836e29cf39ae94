import { isEqual, sortBy } from 'es-toolkit';
import { buildDepartmentChain, type ChainSources } from '../calls/callChain';
import { selectRecipients } from '../calls/recipients';
import {
  CHAIN_PRESETS,
  PRESET_CHAINS,
  type ChainPreset,
  type ChainStep,
  type ChainType,
  type StepSettings,
} from '../model/chain';
import type { Department } from '../model/hospital';
import type { Staff } from '../model/staff';

export function getChain(chainSteps: ChainStep[], callType: ChainType): StepSettings[] {
  return sortBy(
    chainSteps.filter((step) => step.callType === callType),
    ['order'],
  ).map(({ afterSeconds, targets, loud, repeatEverySeconds }) => ({
    afterSeconds,
    targets,
    loud,
    repeatEverySeconds,
  }));
}

export function removeStep(steps: StepSettings[], index: number): StepSettings[] {
  return steps.filter((_, stepIndex) => stepIndex !== index);
}

/** Replaces the step at `index`, or adds one if `index` is past the end. Keeps time order. */
export function setStep(steps: StepSettings[], index: number, step: StepSettings): StepSettings[] {
  return sortBy([...removeStep(steps, index), step], ['afterSeconds']);
}

export function findPreset(steps: StepSettings[] | null): ChainPreset | undefined {
  return CHAIN_PRESETS.find((preset) => isEqual(PRESET_CHAINS[preset], steps));
}

/** For each step of the chain that a call would copy, the active departments where it targets nobody. */
export function listUnreachedDepartments(
  sources: ChainSources,
  staff: Staff[],
  departments: Department[],
): Department[][] {
  return buildDepartmentChain(sources, undefined).map(({ targets }) =>
    departments.filter(
      ({ id, active }) => active && selectRecipients(staff, targets, id).length === 0,
    ),
  );
}
