import type { StoreApi } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../src/services/storage/readonlyStore';

/** Sets a store's state without the actions and server responses that lead to it. */
export function setStoreState<State>(store: ReadonlyStore<State>, state: Partial<State>) {
  (store as StoreApi<State>).setState(state);
}

export function resetStore<State>(store: ReadonlyStore<State>) {
  (store as StoreApi<State>).setState(store.getInitialState(), true);
}
