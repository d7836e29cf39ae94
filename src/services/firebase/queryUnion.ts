import { subscribeToQuery } from './database';
import { InvalidDataError } from './requestErrors';
import type { Observer, QuerySpec, Unsubscribe } from './types';

/** Reports the distinct documents of all queries, whenever every one of them has a current result. */
export function subscribeToQueryUnion<Model extends { id: string }>(
  specs: QuerySpec<Model>[],
  observer: Observer<Model[]>,
): Unsubscribe {
  const results = new Map<QuerySpec<Model>, Model[]>();
  const dataErrors = new Map<QuerySpec<Model>, InvalidDataError>();

  function reportIfComplete() {
    if (results.size < specs.length) return;
    const modelsById = new Map([...results.values()].flat().map((model) => [model.id, model]));
    observer.onData([...modelsById.values()]);
    dataErrors.forEach((error) => observer.onError(error));
  }

  const subscriptions = specs.map((spec) =>
    subscribeToQuery(spec, {
      onData: (models) => {
        // The newest result goes last, so that its copy of a shared document is the one reported.
        results.delete(spec);
        results.set(spec, models);
        dataErrors.delete(spec);
        reportIfComplete();
      },
      onError: (error) => {
        if (error instanceof InvalidDataError) dataErrors.set(spec, error);
        else results.delete(spec);
        observer.onError(error);
      },
    }),
  );
  reportIfComplete();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
