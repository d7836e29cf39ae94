import type { Call } from '../model/call';
import type { CallEventKind } from '../model/callEvent';

/** Each of these starts a round, in which earlier alerts and declines no longer count. */
const ROUND_START_KINDS: CallEventKind[] = [
  'accepted',
  'handed_over',
  'hand_over_declined',
  'returned_to_pool',
  'arrival_timed_out',
  'released',
  'called_again',
  'upgraded',
  'felt_worse',
];

function findRoundStartIndex({ events }: Call): number {
  return events.findLastIndex(({ kind }) => ROUND_START_KINDS.includes(kind));
}

export function getRoundStartTime(call: Call): Date {
  return call.events[findRoundStartIndex(call)]?.at ?? call.createdAt;
}

/** "Send to…" alerts only the new holder, so the earlier alerts of everyone else still ring. */
export function isAlertSuperseded(call: Call, staffId: string, alertedAt: Date): boolean {
  const isHolder = call.holderStaffId === staffId;
  const events = call.events.filter(({ kind }) => isHolder || kind !== 'handed_over');
  return alertedAt < getRoundStartTime({ ...call, events });
}

/** For a waiting call: who declined in this round, including a holder who started it by leaving. */
export function listRoundDeclinerIds(call: Call): string[] {
  const roundEvents = call.events.slice(Math.max(0, findRoundStartIndex(call)));
  return roundEvents
    .filter(({ kind }) => kind !== 'entered')
    .flatMap(({ staffId }) => staffId ?? []);
}
