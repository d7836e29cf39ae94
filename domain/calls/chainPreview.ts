import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Call } from '../model/call';
import type { StepSettings } from '../model/chain';
import { finalizeCall } from './callUpdate';
import { continueChain, startChain } from './chainAlerts';
import { getNextStepTime } from './chainProgress';
import type { StaffDirectory } from './staffDirectory';

export interface PreviewAlert {
  /** Earlier than the step's own time if the steps before it reach nobody. */
  afterSeconds: number;
  loud: boolean;
  staffIds: string[];
}

/** Runs the real decisions on an unstored call that nobody answers. Repeats are left out. */
export async function listPreviewAlerts(
  newCall: Call,
  chain: StepSettings[],
  directory: StaffDirectory,
): Promise<PreviewAlert[]> {
  const previewAlerts: PreviewAlert[] = [];
  let update = await startChain(newCall, chain, directory, directory.now);
  for (;;) {
    const call = finalizeCall(update);
    const afterSeconds = differenceInSeconds(call.stepStartedAt, directory.now);
    for (const { loud, recipients } of update.alerts ?? []) {
      previewAlerts.push({ afterSeconds, loud, staffIds: recipients.map(({ id }) => id) });
    }
    const nextStepTime = getNextStepTime(call);
    if (nextStepTime === null) return previewAlerts;
    update = await continueChain(call, directory, nextStepTime);
  }
}
