import { createStore } from 'zustand/vanilla';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';

export interface OpenCallsState {
  /**
   * `restored` lists come from this device's storage and are stale. With `error` a listener has
   * failed and the lists are the last that arrived. The connection monitor reports outages.
   */
  status: 'loading' | 'restored' | 'live' | 'error';
  /** Emergencies first, then by age. */
  calls: Call[];
  /** Oldest first. */
  helpRequests: HelpRequest[];
  /** Server time of the last change to either list. */
  updatedAt: Date | null;
}

/** The open calls and help requests that the signed-in member can see. */
export const openCallsStore = createStore<OpenCallsState>(() => ({
  status: 'loading',
  calls: [],
  helpRequests: [],
  updatedAt: null,
}));
