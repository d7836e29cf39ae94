import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

const DOCUMENTS_PER_BATCH = 400;

/** `addWrite` must make the document stop matching `query`, which is repeated until it is empty. */
async function writeQueryResults<Model>(
  query: Query<Model>,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<number> {
  for (let writeCount = 0; ;) {
    // Selecting no field keeps voice recordings out of memory.
    const { docs } = await query.select().limit(DOCUMENTS_PER_BATCH).get();
    if (docs.length === 0) return writeCount;
    const batch = query.firestore.batch();
    for (const { ref } of docs) addWrite(batch, ref);
    await batch.commit();
    writeCount += docs.length;
  }
}

/** Resolves to the number of documents. */
export function deleteQueryResults<Model>(query: Query<Model>): Promise<number> {
  return writeQueryResults(query, (batch, reference) => batch.delete(reference));
}

/** Resolves to the number of documents. `changes` must make each one stop matching `query`. */
export function updateQueryResults<Model>(
  query: Query<Model>,
  changes: Partial<Model>,
): Promise<number> {
  return writeQueryResults(query, (batch, reference) => batch.update(reference, changes as object));
}

/** Repeats `pageQuery` until it is empty, so `processIds` must make each document stop matching. */
export async function processPages<Model>(
  pageQuery: Query<Model>,
  processIds: (ids: string[]) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await pageQuery.select().get();
    if (docs.length === 0) return;
    await processIds(docs.map(({ id }) => id));
  }
}
