import type { StoreApi } from 'zustand/vanilla';

/** The type under which a module exports its store. Other modules change it through named actions. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
