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
import { useAsyncState, type AsyncState } from './useAsyncState';

export type LiveData<Data> = AsyncState<Data> & { retry: () => void };

/** Subscribes again whenever `sourceKey` changes. Data that arrives after an error replaces it. */
function useSubscription<Data>(
  sourceKey: string,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
): LiveData<Data> {
  return useAsyncState<Data>(sourceKey, (reportState) => {
    const timeout = setTimeout(() => {
      const error = new RequestError('unreachable', `No snapshot within ${DEFAULT_TIMEOUT_MS} ms`);
      reportState({ status: 'error', error });
    }, DEFAULT_TIMEOUT_MS);

    function reportSnapshot(state: AsyncState<Data>) {
      clearTimeout(timeout);
      reportState(state);
    }

    const unsubscribe = subscribe({
      onData: (data) => reportSnapshot({ status: 'ready', data }),
      onError: (error) => reportSnapshot({ status: 'error', error }),
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  });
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

/** Ready once all of `sources` are, with the result of `getData`. `retry` repeats those that failed. */
export function combineLiveData<Data>(
  sources: LiveData<unknown>[],
  getData: () => Data,
): LiveData<Data> {
  const failures = sources.filter((source) => source.status === 'error');
  const retry = () => failures.forEach((failure) => failure.retry());
  if (failures[0]) return { status: 'error', error: failures[0].error, retry };
  if (sources.some(({ status }) => status === 'loading')) return { status: 'loading', retry };
  return { status: 'ready', data: getData(), retry };
}
