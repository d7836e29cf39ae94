import { addMinutes } from 'date-fns/addMinutes';
import { MAX_MESSAGES_PER_MINUTE } from '../../../domain/chat/limits';
import { RequestError } from '../../../domain/errors';
import { getCollection } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { deriveId } from '../core/derivedIds';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { counterSchema } from '../core/rateLimit';

/**
 * Reads the sender's counter and returns a function that counts one message or throws. The count
 * commits with the message, which saves the two round trips that `enforceRateLimit` would add.
 */
export async function readRateLimit(
  transaction: OptimisticTransaction,
  { database, getCurrentTime }: ServerDependencies,
  senderId: string,
): Promise<() => void> {
  const counters = getCollection(database, 'rateLimits', counterSchema);
  const reference = counters.doc(deriveId('message', senderId));
  const storedCounter = await transaction.get(reference);
  const now = getCurrentTime();
  const { count, expiresAt } =
    storedCounter && storedCounter.expiresAt > now
      ? storedCounter
      : { count: 0, expiresAt: addMinutes(now, 1) };

  return function consumeRateLimit() {
    if (count >= MAX_MESSAGES_PER_MINUTE) {
      throw new RequestError('rate_limited', `Sender ${senderId} sent ${count} messages in 60 s`);
    }
    transaction.set(reference, { count: count + 1, expiresAt });
  };
}
