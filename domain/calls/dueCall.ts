import type { Call } from '../model/call';
import { expireArrivalTimer } from './arrival';
import { reconcileTimers, type CallUpdate } from './callUpdate';
import { continueChain } from './chainAlerts';
import type { StaffDirectory } from './staffDirectory';

/** Sends at most one alert. If a second is due as well, the call stays due for the next poll. */
export async function processTimers(
  storedCall: Call,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  // The rules let the holder change the status, but not the timers that this makes obsolete.
  const call = reconcileTimers(storedCall);
  const { chainDueAt, arrivalTimer } = call;
  const isChainDue = chainDueAt !== null && chainDueAt <= now;
  // A return to the pool also sends the steps that are due. A reminder waits for the chain.
  if (
    arrivalTimer !== null &&
    arrivalTimer.dueAt <= now &&
    (arrivalTimer.reminded || !isChainDue)
  ) {
    return expireArrivalTimer(call, arrivalTimer, directory, now);
  }
  return isChainDue ? continueChain(call, directory, now) : { call };
}
