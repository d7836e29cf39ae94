import { createStore } from 'zustand/vanilla';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { RefusedCall } from '../../../domain/model/refusedCall';
import { getServerTime } from '../serverClock';
import type { ReadonlyStore } from '../storage/readonlyStore';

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
  /** Requests over a room's limit that nobody has dismissed, emergencies first. */
  refusedCalls: RefusedCall[];
  /** Server time of the last change to a list. */
  updatedAt: Date | null;
}

const store = createStore<OpenCallsState>(() => ({
  status: 'loading',
  calls: [],
  helpRequests: [],
  refusedCalls: [],
  updatedAt: null,
}));

/** The open calls and help requests that the signed-in member can see. */
export const openCallsStore: ReadonlyStore<OpenCallsState> = store;

export type OpenLists = Pick<OpenCallsState, 'calls' | 'helpRequests' | 'refusedCalls'>;

/** `isLive` is true while the listeners of all lists deliver data. */
export function receiveOpenLists(lists: Partial<OpenLists>, isLive: boolean): void {
  store.setState({ ...lists, ...(isLive && { status: 'live' }), updatedAt: getServerTime() });
}

/** Has no effect once a listener has delivered data. */
export function restoreOpenLists(lists: Omit<OpenCallsState, 'status'>): void {
  if (store.getState().updatedAt === null) store.setState({ ...lists, status: 'restored' });
}

export const markOpenCallsFailed = () => store.setState({ status: 'error' });
export const resetOpenCalls = () => store.setState(store.getInitialState());
