import type { Staff } from '../model/staff';

/** A break ends by itself, because nothing but its end time is stored. */
export function isOnBreak({ breakEndsAt }: Pick<Staff, 'breakEndsAt'>, now: Date): boolean {
  return breakEndsAt !== null && breakEndsAt > now;
}
