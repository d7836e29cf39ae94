import { chunk } from 'es-toolkit';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/collections';

export const CONCURRENT_DOCUMENT_COUNT = 100;

/** Deletes from the copy each result of `query` that has a valid document in `liveCollection`. */
export async function keepLiveDocuments<Model>(
  query: Query<Model>,
  liveCollection: CollectionReference<Model>,
): Promise<void> {
  for (const snapshots of chunk((await query.select().get()).docs, CONCURRENT_DOCUMENT_COUNT)) {
    await Promise.all(
      snapshots.map(async ({ ref }) => {
        const liveDocuments = parseValidDocuments([await liveCollection.doc(ref.id).get()]);
        if (liveDocuments.length > 0) await ref.delete();
      }),
    );
  }
}
