import { addDays } from 'date-fns/addDays';
import type { Call } from '../model/call';
import type { Room } from '../model/hospital';

const TEST_VALIDITY_DAYS = 30;

export function isTestCall({ tester }: Pick<Call, 'tester'>): boolean {
  return tester !== null;
}

/** True if the room's current code has passed no test within `TEST_VALIDITY_DAYS` before `now`. */
export function isCallPointUntested({ lastTest }: Pick<Room, 'lastTest'>, now: Date): boolean {
  return lastTest === null || addDays(lastTest.at, TEST_VALIDITY_DAYS) <= now;
}
