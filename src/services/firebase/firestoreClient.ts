import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  limit,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { convertTimestamps } from '../../../domain/timestamps';
import type { AppServices } from '../appServices';
import type { QuerySpec } from './types';

/** Reports the change from cached to confirmed data even when the documents stay the same. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toModel(snapshot: DocumentSnapshot): unknown {
  return convertTimestamps(snapshot.data()) ?? null;
}

/** Firestore for one identity. Load it through `loadFirestoreClient`. */
export function createFirestoreClient(app: FirebaseApp, services: AppServices) {
  // The default cache keeps closed calls until it holds 40 MB, and the app never reads the cache.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const firestore = initializeFirestore(app, { localCache });
  services.configureFirestore?.(firestore);

  function buildQuery<Model>(spec: QuerySpec<Model>) {
    return query(
      collection(firestore, spec.path),
      ...(spec.where ?? []).map((filter) => where(...filter)),
      ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
      ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
      ...(spec.limit ? [limit(spec.limit)] : []),
    );
  }

  return {
    listenToDocument: (
      path: string,
      onData: (model: unknown) => void,
      onError: (error: unknown) => void,
    ) =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(toModel(snapshot));
        },
        onError,
      ),

    listenToQuery: <Model>(
      spec: QuerySpec<Model>,
      onData: (models: Model[]) => void,
      onError: (error: unknown) => void,
    ) => {
      // An unchanged document keeps its object, so memoized rows do not render again.
      const models = new Map<string, unknown>();
      return onSnapshot(
        buildQuery(spec),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') models.delete(change.doc.id);
            else models.set(change.doc.id, toModel(change.doc));
          }
          if (!snapshot.metadata.fromCache)
            onData(snapshot.docs.map(({ id }) => models.get(id) as Model));
        },
        onError,
      );
    },

    fetchDocument: async (path: string) => toModel(await getDocFromServer(doc(firestore, path))),

    fetchQuery: async <Model>(spec: QuerySpec<Model>) =>
      (await getDocsFromServer(buildQuery(spec))).docs.map(toModel) as Model[],

    // Unlike updateDoc, a transaction neither shows unconfirmed data nor queues the write offline.
    updateDocument: (path: string, fields: Record<string, unknown>) =>
      runTransaction(
        firestore,
        (transaction) => {
          transaction.update(doc(firestore, path), fields);
          return Promise.resolve();
        },
        { maxAttempts: 1 },
      ),

    serverTimestamp,

    reconnect: async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}

export type FirestoreClient = ReturnType<typeof createFirestoreClient>;
