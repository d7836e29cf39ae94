import { mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { dateSchema } from '../../../domain/model/document';
import { MAX_MESSAGES_PER_MINUTE } from '../../../domain/chat/limits';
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

// A whole hospital can share one IP address, so limits on an address count failures where they can
// and allow for several hundred people who register in the same hour. docs/security.md lists the keys.
const LIMIT_SETTINGS = {
  signInFailure: { maxCount: 500, windowSeconds: 900 },
  // Bounds the hashing that a known password can cause.
  signIn: { maxCount: 300, windowSeconds: 900 },
  unknownAccountCode: { maxCount: 200, windowSeconds: 900 },
  accountLookup: { maxCount: 3000, windowSeconds: 3600 },
  registration: { maxCount: 1000, windowSeconds: 3600 },
  longJoinQueue: { maxCount: 10, windowSeconds: 86_400 },
  recovery: { maxCount: 20, windowSeconds: 900 },
  hospitalCreation: { maxCount: 30, windowSeconds: 3600 },
  wrongRoomCode: { maxCount: 60, windowSeconds: 600 },
  patientToken: { maxCount: 30, windowSeconds: 300 },
  withdrawal: { maxCount: 30, windowSeconds: 300 },
  message: { maxCount: MAX_MESSAGES_PER_MINUTE, windowSeconds: 60 },
  voiceMessage: { maxCount: 30, windowSeconds: 3600 },
  hospitalVoiceMessage: { maxCount: 1000, windowSeconds: 3600 },
  translation: { maxCount: 120, windowSeconds: 60 },
  newCritical: { maxCount: 10, windowSeconds: 60 },
  helpRequest: { maxCount: 10, windowSeconds: 60 },
  helpLocation: { maxCount: 20, windowSeconds: 60 },
  enteredCall: { maxCount: 20, windowSeconds: 60 },
  bedList: { maxCount: 120, windowSeconds: 60 },
  chainPreview: { maxCount: 60, windowSeconds: 60 },
  callPointTest: { maxCount: 30, windowSeconds: 60 },
  testAlert: { maxCount: 10, windowSeconds: 60 },
};
export const RATE_LIMITS = mapValues(LIMIT_SETTINGS, (limit, name) => ({ ...limit, name }));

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

async function countEvent(
  counter: ReturnType<typeof getCounter>,
  limit: RateLimit,
): Promise<boolean> {
  await counter.incrementCount();
  return (await counter.readCount()) <= limit.maxCount;
}

/**
 * Counts one event for `key`, and resolves to false above the limit. The count precedes the check,
 * so concurrent requests cannot exceed the limit. It commits by itself: call it outside a
 * transaction body, which can run several times.
 */
export function countWithinLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<boolean> {
  return countEvent(getCounter(dependencies, limit, key), limit);
}

/** Like `countWithinLimit`, but throws `rate_limited` above the limit. */
export async function enforceRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const counter = getCounter(dependencies, limit, key);
  if (!(await countEvent(counter, limit))) throw counter.createError();
}

/**
 * Runs `action` unless `key` has reached its limit of failures. Only a rejection with
 * `errorCode` counts, so a successful request costs one read and no write.
 */
export async function runWithFailureLimit<Result>(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
  errorCode: ErrorCode,
  action: () => Promise<Result>,
): Promise<Result> {
  const counter = getCounter(dependencies, limit, key);
  if ((await counter.readCount()) >= limit.maxCount) throw counter.createError();
  try {
    return await action();
  } catch (error) {
    if (hasErrorCode(error, errorCode)) await counter.incrementCount();
    throw error;
  }
}
