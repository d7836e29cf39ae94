import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { dateSchema } from '../../../domain/model/document';
import { hasErrorCode, RequestError, type ErrorCode } from '../../../domain/errors';
import { getCollection, readDocument } from './collections';
import type { ServerDependencies } from './dependencies';
import { deriveId } from './derivedIds';

/** At most `maxCount` events for each key in each fixed window. */
export interface RateLimit {
  /** Limits with the same name share their counters. */
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export const counterSchema = v.object({
  count: v.number(),
  /** The end of the window. A Firestore TTL policy on this field deletes the document. */
  expiresAt: dateSchema,
});

type Dependencies = Pick<ServerDependencies, 'database' | 'getCurrentTime'>;

function getCounter({ database, getCurrentTime }: Dependencies, limit: RateLimit, key: string) {
  const nowMs = getCurrentTime().getTime();
  const windowMs = limit.windowSeconds * 1000;
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  const reference = getCollection(database, 'rateLimits', counterSchema).doc(
    deriveId(limit.name, key, String(windowEndMs)),
  );
  return {
    readCount: async () => (await readDocument(reference))?.count ?? 0,
    // A server-side increment has no precondition, so concurrent requests never conflict.
    incrementCount: () =>
      reference.set(
        { count: FieldValue.increment(1), expiresAt: new Date(windowEndMs) },
        { merge: true },
      ),
    createError: () =>
      new RequestError(
        'rate_limited',
        `Rate limit ${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} s`,
        { seconds: Math.ceil((windowEndMs - nowMs) / 1000) },
      ),
  };
}

/**
 * Counts one event for `key` and throws `rate_limited` above the limit. The count precedes the
 * check, so concurrent requests cannot exceed the limit.
 */
export async function enforceRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const counter = getCounter(dependencies, limit, key);
  await counter.incrementCount();
  if ((await counter.readCount()) > limit.maxCount) throw counter.createError();
}

export interface FailureLimit extends RateLimit {
  errorCodes: ErrorCode[];
}

/**
 * Runs `action` unless `key` has reached its limit of failures. Only a rejection with one of
 * `limit.errorCodes` counts, so a successful request costs one read and no write.
 */
export async function runWithFailureLimit<Result>(
  dependencies: Dependencies,
  limit: FailureLimit,
  key: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const counter = getCounter(dependencies, limit, key);
  if ((await counter.readCount()) >= limit.maxCount) throw counter.createError();
  try {
    return await action();
  } catch (error) {
    if (hasErrorCode(error, ...limit.errorCodes)) await counter.incrementCount();
    throw error;
  }
}
