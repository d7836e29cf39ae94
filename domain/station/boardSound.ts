import { isCallUrgent, needsAcceptance } from '../calls/status';
import type { Call } from '../model/call';
import type { HelpRequest } from '../model/helpRequest';

export const CALL_SNOOZE_MINUTES = 1;
export const OUTAGE_SNOOZE_MINUTES = 5;

/** A call or help request that nobody has answered. */
export interface RingTarget {
  id: string;
  /** Changes when the target escalates or becomes an emergency, which ends its snooze. */
  snoozeKey: string;
  sound: 'emergency' | 'regular_loud' | 'regular';
}

function toCallTarget(call: Call): RingTarget {
  const isLoud = call.escalationStep > 0 || call.chain[0]?.loud === true;
  const regularSound = isLoud ? 'regular_loud' : 'regular';
  return {
    id: call.id,
    snoozeKey: `${call.id}:${call.type}:${call.escalationStep}`,
    sound: isCallUrgent(call) ? 'emergency' : regularSound,
  };
}

function toHelpTarget({ id, level }: HelpRequest): RingTarget {
  return { id, snoozeKey: id, sound: level === 'need_help' ? 'regular' : 'emergency' };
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
