import pTimeout from 'p-timeout';
import { discardFirestoreClient, loadFirestoreClient } from './clients';
import type { FirestoreClient } from './firestoreClient';
import { runRequest, toRequestError } from './requestErrors';
import {
  SERVER_TIME,
  type DocumentChanges,
  type DocumentRef,
  type Identity,
  type Observer,
  type QuerySpec,
  type Unsubscribe,
} from './types';

const RESUBSCRIBE_DELAY_MS = 5_000;
const RECONNECT_TIMEOUT_MS = 5_000;

/** For each active listener, the function that starts it again on a new SDK instance. */
const restartFunctions: Record<Identity, Set<() => void>> = {
  patient: new Set(),
  member: new Set(),
};

interface DatabaseOptions {
  identity?: Identity;
  timeoutMs?: number;
}

/** The SDK ends a listener at its first error. This reports the error and listens again. */
function keepListening<Data>(
  identity: Identity,
  observer: Observer<Data>,
  listen: (client: FirestoreClient, onError: (error: unknown) => void) => Unsubscribe,
): Unsubscribe {
  let isActive = true;
  let stopListener: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleError(error: unknown) {
    if (!isActive) return;
    retryTimer = setTimeout(startListener, RESUBSCRIBE_DELAY_MS);
    observer.onError(toRequestError(error));
  }

  function startListener() {
    clearTimeout(retryTimer);
    loadFirestoreClient(identity)
      .then((client) => {
        if (!isActive) return;
        stopListener?.();
        stopListener = listen(client, handleError);
      })
      .catch(handleError);
  }

  startListener();
  restartFunctions[identity].add(startListener);
  return () => {
    isActive = false;
    restartFunctions[identity].delete(startListener);
    clearTimeout(retryTimer);
    stopListener?.();
  };
}

/** The data is null while the document does not exist. */
export function subscribeToDocument<Model>(
  ref: DocumentRef<Model>,
  observer: Observer<Model | null>,
  { identity = 'member' }: DatabaseOptions = {},
): Unsubscribe {
  return keepListening(identity, observer, (client, onError) =>
    client.listenToDocument(ref, observer, onError),
  );
}

export function subscribeToQuery<Model>(
  spec: QuerySpec<Model>,
  observer: Observer<Model[]>,
  { identity = 'member' }: DatabaseOptions = {},
): Unsubscribe {
  return keepListening(identity, observer, (client, onError) =>
    client.listenToQuery(spec, observer, onError),
  );
}

export function fetchDocument<Model>(
  ref: DocumentRef<Model>,
  { identity = 'member', timeoutMs }: DatabaseOptions = {},
): Promise<Model | null> {
  return runRequest(
    async () => (await loadFirestoreClient(identity)).fetchDocument(ref),
    timeoutMs,
  );
}

export function fetchQuery<Model>(
  spec: QuerySpec<Model>,
  { identity = 'member', timeoutMs }: DatabaseOptions = {},
): Promise<Model[]> {
  return runRequest(async () => (await loadFirestoreClient(identity)).fetchQuery(spec), timeoutMs);
}

/** Billed as one read for each 1,000 documents. */
export function countDocuments<Model>(spec: QuerySpec<Model>): Promise<number> {
  return runRequest(async () => (await loadFirestoreClient('member')).countDocuments(spec));
}

/** Resolves when the server has committed the change. Listeners see nothing before that. */
export function updateDocument<Model>(
  path: string,
  changes: DocumentChanges<Model>,
  { identity = 'member', timeoutMs }: DatabaseOptions = {},
): Promise<void> {
  return runRequest(async () => {
    const client = await loadFirestoreClient(identity);
    const fields = Object.entries(changes).map(
      ([name, value]) => [name, value === SERVER_TIME ? client.serverTimestamp() : value] as const,
    );
    await client.updateDocument(path, Object.fromEntries(fields));
  }, timeoutMs);
}

/** Replaces the SDK's streams at once. Unaided, it can take two minutes to notice a dead one. */
export async function reconnectFirestore(identity: Identity): Promise<void> {
  const client = await loadFirestoreClient(identity);
  // A commit that is answered with an HTML page blocks the SDK's task queue permanently.
  const replaceClient = () => {
    if (discardFirestoreClient(identity, client))
      restartFunctions[identity].forEach((restart) => restart());
  };
  await pTimeout(client.reconnect(), {
    milliseconds: RECONNECT_TIMEOUT_MS,
    fallback: replaceClient,
  });
}
