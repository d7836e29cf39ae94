import { createStore } from 'zustand/vanilla';
import { getServerTime } from '../serverClock';
import type { ReadonlyStore } from '../storage/readonlyStore';
import type { ConnectionStatus } from './connectionMonitor';

interface ConnectionState {
  status: ConnectionStatus;
  /** The server time of the last confirmed probe; null before the first one. */
  lastConfirmedAt: Date | null;
}

const store = createStore<ConnectionState>(() => ({ status: 'connecting', lastConfirmedAt: null }));

/** The connection of the signed-in staff member or shared post. */
export const connectionStore: ReadonlyStore<ConnectionState> = store;

export function recordConnectionStatus(status: ConnectionStatus): void {
  store.setState(
    status === 'connected' ? { status, lastConfirmedAt: getServerTime() } : { status },
  );
}

export const resetConnection = () => store.setState(store.getInitialState());
