import type { Call } from '../model/call';
import { expireArrivalTimer } from './arrival';
import { reconcileTimers, type CallUpdate } from './callUpdate';
import { continueChain } from './chainAlerts';
import type { StaffDirectory } from './staffDirectory';

/** Handles the call's most pressing expired timer. If both expired, the call stays due. */
export async function processTimers(
  storedCall: Call,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  // The rules let patient and holder change the status, but not the timers that this makes obsolete.
  const call = reconcileTimers(storedCall);
  if (call.chainDueAt !== null && call.chainDueAt <= now) {
    return continueChain(call, directory, now);
  }
  if (call.arrivalTimer !== null && call.arrivalTimer.dueAt <= now) {
    return expireArrivalTimer(call, call.arrivalTimer, directory, now);
  }
  return { call };
}
