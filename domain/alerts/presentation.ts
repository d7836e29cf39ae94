import { getGroupId } from '../calls/callCards';
import { isCallWaiting } from '../calls/status';
import { isAtCriticalRequest } from '../help/helpState';
import { getAlertPriority, PRIORITIES } from './priority';
import type { AlertInput, RingingAlert } from './ringingAlerts';

export interface PresentationInput extends Pick<
  AlertInput,
  'staffId' | 'openCalls' | 'helpRequests'
> {
  /** For each request id, the priority that its alert had when the user moved it to the banner. */
  minimizedPriorities: Readonly<Record<string, number>>;
}

/** The highest priority among what the person attends, apart from the call of `alert` itself. */
function getAttendedPriority(
  alert: RingingAlert,
  { staffId, openCalls, helpRequests }: PresentationInput,
): number {
  // Another Critical request still interrupts.
  if (isAtCriticalRequest(helpRequests, staffId)) return PRIORITIES.emergency;
  const heldCalls = openCalls.filter(
    (call) =>
      call.holderStaffId === staffId &&
      !isCallWaiting(call) &&
      getGroupId(call) !== alert.requestId,
  );
  return Math.max(PRIORITIES.none, ...heldCalls.map(({ type }) => getAlertPriority(type)));
}

/** An alert takes the screen only if it outranks what the person is doing. The rest are a banner. */
export function isAlertInterrupting(alert: RingingAlert, input: PresentationInput): boolean {
  const minimizedPriority = input.minimizedPriorities[alert.requestId] ?? PRIORITIES.none;
  const threshold = Math.max(minimizedPriority, getAttendedPriority(alert, input));
  return getAlertPriority(alert.type) > threshold;
}
