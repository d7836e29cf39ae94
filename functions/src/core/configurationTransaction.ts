import * as v from 'valibot';
import type { StaffContext } from './authorization';
import { getCollection } from './collections';
import { runOptimisticTransaction, type OptimisticTransaction } from './optimisticTransaction';

export const revisionSchema = v.object({ revision: v.number() });

/**
 * Runs a hospital's configuration edits one at a time. Their checks, such as "no room has this
 * label", depend on queries, and a transaction does not detect a document that starts to match a
 * query. Each edit therefore increments one revision document, on which concurrent edits conflict.
 */
export function runConfigurationTransaction<Result>(
  { database, collections }: StaffContext,
  body: (transaction: OptimisticTransaction) => Promise<Result>,
): Promise<Result> {
  const reference = getCollection(collections.hospital, 'revisions', revisionSchema).doc(
    'configuration',
  );
  return runOptimisticTransaction(database, async (transaction) => {
    const storedRevision = await transaction.get(reference);
    transaction.set(reference, { revision: (storedRevision?.revision ?? 0) + 1 });
    return body(transaction);
  });
}
