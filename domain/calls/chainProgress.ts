import { addSeconds } from 'date-fns/addSeconds';
import { compact, minBy } from 'es-toolkit';
import type { Call } from '../model/call';
import { DEFAULT_REPEAT_SECONDS } from '../model/chain';

type ChainProgress = Pick<Call, 'chain' | 'escalationStep' | 'stepStartedAt'>;

export function isLastStep({ chain, escalationStep }: ChainProgress): boolean {
  return escalationStep >= chain.length - 1;
}

/** The loudness rule of phones and boards: loud if a step from `firstStepIndex` to the current one is. */
export function hasLoudStep({ chain, escalationStep }: ChainProgress, firstStepIndex = 0): boolean {
  return chain.slice(firstStepIndex, escalationStep + 1).some((step) => step.loud);
}

export function getNextStepTime({
  chain,
  escalationStep,
  stepStartedAt,
}: ChainProgress): Date | null {
  const [step, nextStep] = chain.slice(escalationStep);
  if (step === undefined || nextStep === undefined) return null;
  return addSeconds(stepStartedAt, nextStep.afterSeconds - step.afterSeconds);
}

/** The current step's first repeat later than `time`. */
function getNextRepeatTime(progress: ChainProgress, time: Date): Date | null {
  const repeatSeconds =
    progress.chain[progress.escalationStep]?.repeatEverySeconds ??
    (isLastStep(progress) ? DEFAULT_REPEAT_SECONDS : null);
  if (repeatSeconds === null) return null;
  const elapsedSeconds = Math.max(0, time.getTime() - progress.stepStartedAt.getTime()) / 1000;
  const repeatCount = Math.floor(elapsedSeconds / repeatSeconds) + 1;
  return addSeconds(progress.stepStartedAt, repeatCount * repeatSeconds);
}

export function getEarliestTime(times: (Date | null)[]): Date | null {
  return minBy(compact(times), (time) => time.getTime()) ?? null;
}

/** When the next step or repeat is due. Never null, because the last step always repeats. */
export function getChainDueTime(progress: ChainProgress, now: Date): Date | null {
  return getEarliestTime([getNextStepTime(progress), getNextRepeatTime(progress, now)]);
}

/** Moves past every step that is due at `now`, keeping the chain's original schedule. */
export function advanceToDueStep<Progress extends ChainProgress>(
  progress: Progress,
  now: Date,
): Progress {
  const nextStepTime = getNextStepTime(progress);
  if (nextStepTime === null || nextStepTime > now) return progress;
  return advanceToDueStep(
    { ...progress, escalationStep: progress.escalationStep + 1, stepStartedAt: nextStepTime },
    now,
  );
}

export function hasRepeatElapsed(progress: ChainProgress, now: Date): boolean {
  const firstRepeatTime = getNextRepeatTime(progress, progress.stepStartedAt);
  return firstRepeatTime !== null && firstRepeatTime <= now;
}
