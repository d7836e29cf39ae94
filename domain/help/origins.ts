import { maxBy } from 'es-toolkit';
import { isCallWaiting } from '../calls/status';
import type { Call } from '../model/call';
import type { HelpLocation, HelpRequest } from '../model/helpRequest';
import { isSender } from './helpState';

export function getCallLocation({
  id,
  departmentId,
  departmentName,
  roomLabel,
}: Call): HelpLocation {
  return { callId: id, departmentId, departmentName, roomLabel };
}

/**
 * Where a member most likely is: at their own open request, so that a second tap repeats it, or
 * else at the call that they hold, preferring the latest one at which they have arrived.
 */
export function findLikelyLocation(
  memberId: string,
  openCalls: Call[],
  helpRequests: HelpRequest[],
): HelpLocation | null {
  const ownRequests = helpRequests.filter(
    (request) => request.status === 'open' && isSender(request, memberId),
  );
  const ownRequest = maxBy(ownRequests, ({ createdAt }) => createdAt.getTime());
  if (ownRequest) return ownRequest;

  const heldCalls = openCalls.filter(
    (call) => call.holderStaffId === memberId && !isCallWaiting(call),
  );
  const attendedCalls = heldCalls.filter(({ status }) => status === 'with_patient');
  const call = maxBy(attendedCalls.length > 0 ? attendedCalls : heldCalls, ({ statusChangedAt }) =>
    statusChangedAt.getTime(),
  );
  return call ? getCallLocation(call) : null;
}
