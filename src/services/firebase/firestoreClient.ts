import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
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
  terminate,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { parseDocument } from '../../../domain/model/document';
import type { AppServices } from '../appServices';
import { InvalidDataError } from './requestErrors';
import type { DocumentRef, Observer, QuerySpec } from './types';

/** Reports the change from cached to confirmed data even when the documents stay the same. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function parseSnapshot<Model>({ schema }: DocumentRef<Model>, snapshot: DocumentSnapshot) {
  try {
    return parseDocument(schema, snapshot.data(), snapshot.ref.path);
  } catch (error) {
    console.warn(error);
    return new InvalidDataError('internal', String(error));
  }
}

function requireValid<Model>(result: Model | InvalidDataError): Model {
  if (result instanceof InvalidDataError) throw result;
  return result;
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
    listenToDocument: <Model>(
      ref: DocumentRef<Model>,
      observer: Observer<Model | null>,
      onFailure: (error: unknown) => void,
    ) =>
      onSnapshot(
        doc(firestore, ref.path),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          const result = snapshot.exists() ? parseSnapshot(ref, snapshot) : null;
          if (result instanceof InvalidDataError) observer.onError(result);
          else observer.onData(result);
        },
        onFailure,
      ),

    listenToQuery: <Model>(
      spec: QuerySpec<Model>,
      observer: Observer<Model[]>,
      onFailure: (error: unknown) => void,
    ) => {
      // An unchanged document keeps its object, so memoized rows do not render again.
      const resultsById = new Map<string, Model | InvalidDataError>();
      return onSnapshot(
        buildQuery(spec),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') resultsById.delete(change.doc.id);
            else resultsById.set(change.doc.id, parseSnapshot(spec, change.doc));
          }
          if (snapshot.metadata.fromCache) return;
          const results = snapshot.docs.flatMap(({ id }) => resultsById.get(id) ?? []);
          observer.onData(
            results.flatMap((item) => (item instanceof InvalidDataError ? [] : item)),
          );
          const error = results.find((item) => item instanceof InvalidDataError);
          if (error) observer.onError(error);
        },
        onFailure,
      );
    },

    fetchDocument: async <Model>(ref: DocumentRef<Model>) => {
      const snapshot = await getDocFromServer(doc(firestore, ref.path));
      return snapshot.exists() ? requireValid(parseSnapshot(ref, snapshot)) : null;
    },

    fetchQuery: async <Model>(spec: QuerySpec<Model>) => {
      const { docs } = await getDocsFromServer(buildQuery(spec));
      return docs.map((snapshot) => requireValid(parseSnapshot(spec, snapshot)));
    },

    countDocuments: async <Model>(spec: QuerySpec<Model>) =>
      (await getCountFromServer(buildQuery(spec))).data().count,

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

    /** Frees the app for a new instance at once, even if this one never finishes stopping. */
    discard: () => void terminate(firestore).catch(console.warn),

    reconnect: async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}

export type FirestoreClient = ReturnType<typeof createFirestoreClient>;
