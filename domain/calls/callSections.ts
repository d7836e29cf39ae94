import { sortBy } from 'es-toolkit';
import type { Call } from '../model/call';
import { isCallUrgent, isCallWaiting } from './status';

/** A call that rings nobody waits for everyone, so that it is never shown as someone else's. */
function isWaitingFor(call: Call, staffId: string): boolean {
  if (!isCallWaiting(call)) return false;
  const { ringingStaffIds } = call;
  return (
    call.holderStaffId === staffId ||
    ringingStaffIds.length === 0 ||
    ringingStaffIds.includes(staffId)
  );
}

/** The parts of one person's list. `calls` are oldest first, and each part keeps that order. */
export function splitCallsForStaff<Card extends Call>(calls: Card[], staffId: string) {
  const isHeld = (call: Call) => !isCallWaiting(call) && call.holderStaffId === staffId;
  const urgentCalls = calls.filter(isCallUrgent);
  const regularCalls = calls.filter((call) => !isCallUrgent(call));
  const otherCalls = regularCalls.filter((call) => !isHeld(call) && !isWaitingFor(call, staffId));
  return {
    /** A waiting emergency is everyone's, whomever it rings. */
    urgent: [...urgentCalls.filter(isCallWaiting), ...urgentCalls.filter(isHeld)],
    urgentOfColleagues: urgentCalls.filter((call) => !isCallWaiting(call) && !isHeld(call)),
    waiting: regularCalls.filter((call) => isWaitingFor(call, staffId)),
    held: regularCalls.filter(isHeld),
    ward: sortBy(otherCalls, [(call) => Number(!isCallWaiting(call))]),
  };
}
