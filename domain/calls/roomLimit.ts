import { subSeconds } from 'date-fns/subSeconds';
import { RequestError } from '../errors';
import { MAX_CALLS_PER_ROOM, ROOM_CALL_WINDOW_SECONDS } from '../limits';
import type { ChainType } from '../model/chain';

export interface RecentCall {
  type: ChainType;
  at: Date;
}

/** Returns the room's calls within the window, including the new one, or refuses the new one. */
export function enforceRoomLimit(
  recentCalls: RecentCall[],
  type: ChainType,
  now: Date,
): RecentCall[] {
  const windowStart = subSeconds(now, ROOM_CALL_WINDOW_SECONDS);
  const callsInWindow = recentCalls.filter((call) => call.at > windowStart);
  if (callsInWindow.filter((call) => call.type === type).length >= MAX_CALLS_PER_ROOM) {
    throw new RequestError(
      'call_limit_reached',
      `The room made ${MAX_CALLS_PER_ROOM} ${type} calls in ${ROOM_CALL_WINDOW_SECONDS} s`,
    );
  }
  return [...callsInWindow, { type, at: now }];
}
