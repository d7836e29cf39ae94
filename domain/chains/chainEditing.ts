import { sortBy } from 'es-toolkit';
import { selectRecipients } from '../calls/recipients';
import type { ChainStep, ChainType, StepSettings } from '../model/chain';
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

/** The active departments in which `step` would alert nobody at this moment. */
export function findUnreachedDepartments(
  step: StepSettings,
  staff: Staff[],
  departments: Department[],
): Department[] {
  return departments.filter(
    ({ id, active }) => active && selectRecipients(staff, step.targets, id).length === 0,
  );
}
