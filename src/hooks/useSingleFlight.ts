import { useRef } from 'react';

/** Returns a function that runs `action`, or shares the result of a run that is still pending. */
export function useSingleFlight(action: () => Promise<void>): () => Promise<void> {
  const pendingRun = useRef<Promise<void> | null>(null);
  return () => {
    pendingRun.current ??= action().finally(() => {
      pendingRun.current = null;
    });
    return pendingRun.current;
  };
}
