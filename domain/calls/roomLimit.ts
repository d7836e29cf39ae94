import { subSeconds } from 'date-fns/subSeconds';
import { MAX_CALLS_PER_ROOM, ROOM_CALL_WINDOW_SECONDS } from '../limits';
import type { ChainType } from '../model/chain';

interface RecentCall {
  type: ChainType;
  at: Date;
}

export function isInRoomWindow(time: Date, now: Date): boolean {
  return time > subSeconds(now, ROOM_CALL_WINDOW_SECONDS);
}

/** Returns the room's calls within the window, including the new one, or null if it is over the limit. */
export function addRecentCall(
  recentCalls: RecentCall[],
  type: ChainType,
  now: Date,
): RecentCall[] | null {
  const callsInWindow = recentCalls.filter((call) => isInRoomWindow(call.at, now));
  const callCount = callsInWindow.filter((call) => call.type === type).length;
  return callCount < MAX_CALLS_PER_ROOM ? [...callsInWindow, { type, at: now }] : null;
}
