import { useSyncExternalStore } from 'react';
import { getServerTime } from '../services/serverClock';

const TICK_INTERVAL_MS = 1_000;

// One interval serves every timer, so a tick is a single render pass however many are visible.
const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0)
    interval = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(interval);
  };
}

/** Derives a primitive from server time each second, and renders again only when it changes. */
export function useServerTime<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(getServerTime()));
}
