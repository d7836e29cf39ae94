import type { Unsubscribe } from './types';

const listeners = new Set<() => void>();

/** Calls `listener` whenever a request to the call function gets no valid response. */
export function subscribeToRequestFailures(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function reportRequestFailure(): void {
  listeners.forEach((listener) => listener());
}
