/** Calls `listener` when the browser regains a network. */
export function subscribeToNetworkChanges(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
