import { RequestError } from '../../domain/errors';
import { confirmationStore } from '../../src/services/feedback/confirmation';
import { toastStore } from '../../src/services/feedback/toast';
import { fetchQuery, subscribeToQuery } from '../../src/services/firebase/database';
import { sendRequest } from '../../src/services/firebase/requests';
import { setStoreState } from './stores';

// For test files that mock src/services/firebase/database and src/services/firebase/requests.

/** Answers every query with the listed documents of its collection, ignoring filters. */
export function stubCollections(documentsByCollection: Record<string, object[] | 'error'>): void {
  const getDocuments = (path: string) =>
    documentsByCollection[path.slice(path.lastIndexOf('/') + 1)] ?? [];
  jest.mocked(fetchQuery).mockImplementation(async ({ path }) => {
    const documents = getDocuments(path);
    if (documents === 'error') throw new RequestError('unreachable', `Stub of ${path}`);
    return documents;
  });
  jest.mocked(subscribeToQuery).mockImplementation(({ path }, observer) => {
    const documents = getDocuments(path);
    if (documents === 'error') observer.onError(new RequestError('unreachable', `Stub of ${path}`));
    else observer.onData(documents);
    return () => undefined;
  });
}

/** The requests so far, as pairs of operation and input. */
export function getSentRequests(): unknown[][] {
  return jest.mocked(sendRequest).mock.calls.map(([, operation, input]) => [operation, input]);
}

/** A dialog or toast lives in a store, so it would otherwise reappear in the next test. */
export function resetScreenState(): void {
  jest.mocked(sendRequest).mockReset();
  setStoreState(confirmationStore, { request: null });
  setStoreState(toastStore, { request: null });
}
