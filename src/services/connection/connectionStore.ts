import { createStore } from 'zustand/vanilla';
import type { ConnectionStatus } from './connectionMonitor';

interface ConnectionState {
  status: ConnectionStatus;
  /** The server time of the last confirmed probe; null before the first one. */
  lastConfirmedAt: Date | null;
}

/** The connection of the signed-in staff member or shared post. */
export const connectionStore = createStore<ConnectionState>(() => ({
  status: 'connecting',
  lastConfirmedAt: null,
}));
