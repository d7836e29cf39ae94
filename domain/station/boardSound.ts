import { getAlertSound, type AlertSound } from '../alerts/ringingAlerts';
import { needsAcceptance } from '../calls/status';
import type { Call } from '../model/call';
import type { HelpRequest } from '../model/helpRequest';

export const CALL_SNOOZE_MINUTES = 1;
export const OUTAGE_SNOOZE_MINUTES = 5;

/** A call or help request that nobody has answered. */
interface RingTarget {
  id: string;
  /** Changes when the target escalates or becomes an emergency, which ends its snooze. */
  snoozeKey: string;
  sound: AlertSound;
}

function toCallTarget(call: Call): RingTarget {
  const isLoud = call.escalationStep > 0 || call.chain[0]?.loud === true;
  return {
    id: call.id,
    snoozeKey: `${call.id}:${call.type}:${call.escalationStep}`,
    sound: getAlertSound(call.type, isLoud),
  };
}

function toHelpTarget({ id, level }: HelpRequest): RingTarget {
  return { id, snoozeKey: id, sound: getAlertSound(level, false) };
}

/** `ownStaffId` is null at a shared post. A person's own request does not ring for them. */
export function listRingTargets(
  calls: Call[],
  helpRequests: HelpRequest[],
  ownStaffId: string | null,
): RingTarget[] {
  return [
    ...calls.filter(needsAcceptance).map(toCallTarget),
    ...helpRequests
      .filter((request) => request.status === 'open' && request.fromStaffId !== ownStaffId)
      .map(toHelpTarget),
  ];
}
