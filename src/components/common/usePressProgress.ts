import { useRef, useState } from 'react';

/** Tracks an `onPress` that returns a promise, and ignores presses until the promise settles. */
export function usePressProgress(onPress: () => unknown, isBlocked = false) {
  const [isPending, setIsPending] = useState(false);
  // State lags by one render, which a fast double tap can beat.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isBlocked || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress: () => void handlePress() };
}
