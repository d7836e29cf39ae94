import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { LOCKOUT_SECONDS, MAX_FAILED_ATTEMPTS } from '../../../domain/limits';
import { dateSchema } from '../../../domain/model/document';
import { getCollection } from './collections';

/** Bounds the storage for unknown logins. It applies to real ones too, so that both answer alike. */
export const FAILURE_RETENTION_HOURS = 24;

export const lockoutSchema = v.object({
  failedAttemptCount: v.number(),
  lockedUntil: v.nullable(dateSchema),
  failuresExpireAt: v.optional(v.nullable(dateSchema), null),
});
export type Lockout = v.InferOutput<typeof lockoutSchema>;

export const UNLOCKED_FIELDS = { failedAttemptCount: 0, lockedUntil: null, failuresExpireAt: null };

/** The lockouts of credentials that do not exist. A TTL policy on `failuresExpireAt` deletes them. */
export function getUnknownLoginLockouts(database: Firestore) {
  return getCollection(database, 'unknownLoginLockouts', lockoutSchema);
}

export function isLocked({ lockedUntil }: Lockout, now: Date): boolean {
  return lockedUntil !== null && lockedUntil > now;
}

/** `lockout` must not be locked at `now`. */
export function addFailure(lockout: Lockout, now: Date): Lockout {
  const resetTime = lockout.lockedUntil ?? lockout.failuresExpireAt;
  const previousCount = resetTime !== null && resetTime <= now ? 0 : lockout.failedAttemptCount;
  const failedAttemptCount = previousCount + 1;
  return {
    failedAttemptCount,
    lockedUntil: failedAttemptCount < MAX_FAILED_ATTEMPTS ? null : addSeconds(now, LOCKOUT_SECONDS),
    failuresExpireAt: addHours(now, FAILURE_RETENTION_HOURS),
  };
}
