import type { Unsubscribe } from '../firebase/types';

const listeners = new Set<() => void>();

/** Closes every sheet and panel, without asking about unsaved changes. */
export function closeAllSheets(): void {
  listeners.forEach((listener) => listener());
}

export function subscribeToSheetClosing(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
