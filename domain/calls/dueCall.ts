import { cancelTestCall } from '../callPoints/testCall';
import { isTestCall } from '../callPoints/testStatus';
import type { Call } from '../model/call';
import { closeVisit, expireArrivalTimer } from './arrival';
import { reconcileTimers, type CallUpdate } from './callUpdate';
import { continueChain } from './chainAlerts';
import type { StaffDirectory } from './staffDirectory';

/** Each open status has one timer: the chain's, the arrival's or the visit's. */
export async function processTimers(
  storedCall: Call,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  // The rules let the holder change the status, but not the timers that this makes obsolete.
  const call = reconcileTimers(storedCall);
  if (call.nextEscalationAt === null || call.nextEscalationAt > now) return { call };
  if (isTestCall(call)) return cancelTestCall(call, null, now);
  if (call.status === 'with_patient') return closeVisit(call, now);
  if (call.arrivalTimer) return expireArrivalTimer(call, call.arrivalTimer, directory, now);
  return continueChain(call, directory, now);
}
