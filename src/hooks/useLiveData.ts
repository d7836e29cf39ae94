import { useEffect, useEffectEvent, useState } from 'react';
import { RequestError } from '../../domain/errors';
import { subscribeToDocument, subscribeToQuery } from '../services/firebase/database';
import { DEFAULT_TIMEOUT_MS } from '../services/firebase/requestErrors';
import type {
  DocumentRef,
  Identity,
  Observer,
  QuerySpec,
  Unsubscribe,
} from '../services/firebase/types';

type LiveState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; error: RequestError; data?: undefined }
  | { status: 'ready'; data: Data };

export type LiveData<Data> = LiveState<Data> & { retry: () => void };

/** Subscribes again whenever `sourceKey` changes. Data that arrives after an error replaces it. */
function useSubscription<Data>(
  sourceKey: string,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
): LiveData<Data> {
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<{ key: string; state: LiveState<Data> } | null>(null);
  const startSubscription = useEffectEvent(subscribe);
  const key = `${attempt}:${sourceKey}`;

  useEffect(() => {
    const timeout = setTimeout(() => {
      const error = new RequestError('unreachable', `No snapshot within ${DEFAULT_TIMEOUT_MS} ms`);
      reportState({ status: 'error', error });
    }, DEFAULT_TIMEOUT_MS);

    function reportState(state: LiveState<Data>) {
      clearTimeout(timeout);
      setLatest({ key, state });
    }

    const unsubscribe = startSubscription({
      onData: (data) => reportState({ status: 'ready', data }),
      onError: (error) => reportState({ status: 'error', error }),
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [key]);

  const state: LiveState<Data> = latest?.key === key ? latest.state : { status: 'loading' };
  return { ...state, retry: () => setAttempt((count) => count + 1) };
}

/** A null `spec` gives an empty list. The spec is compared by value. */
export function useLiveQuery<Model>(
  spec: QuerySpec<Model> | null,
  identity: Identity = 'member',
): LiveData<Model[]> {
  return useSubscription<Model[]>(JSON.stringify({ ...spec, schema: null }), (observer) => {
    if (spec !== null) return subscribeToQuery(spec, observer, { identity });
    observer.onData([]);
    return () => undefined;
  });
}

export function useLiveDocument<Model>(
  ref: DocumentRef<Model>,
  identity: Identity = 'member',
): LiveData<Model | null> {
  return useSubscription<Model | null>(ref.path, (observer) =>
    subscribeToDocument(ref, observer, { identity }),
  );
}
