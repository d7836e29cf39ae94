import { useStore } from 'zustand';
import { openCallsStore } from '../services/calls/openCallsStore';
import type { ConnectionStatus } from '../services/connection/connectionMonitor';
import { connectionStore } from '../services/connection/connectionStore';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(connectionStore, (state) => state.status);
}

/** The server time of the last confirmed heartbeat; null before the first one. */
export function useLastConfirmedTime(): Date | null {
  return useStore(connectionStore, (state) => state.lastConfirmedAt);
}

/** The latest time at which the open calls were known to be current; null if they never were. */
export function useLastUpdateTime(): Date | null {
  const lastConfirmedAt = useLastConfirmedTime();
  const isLive = useStore(openCallsStore, (state) => state.status === 'live');
  const updatedAt = useStore(openCallsStore, (state) => state.updatedAt);
  if (!isLive || updatedAt === null || lastConfirmedAt === null) return updatedAt;
  return lastConfirmedAt > updatedAt ? lastConfirmedAt : updatedAt;
}
