import { useEffect, useState } from 'react';

/** Covers the double-tap intervals of Android (300 ms) and iOS (350 ms). */
const DOUBLE_TAP_MS = 400;

/** `isGuarded` is true just after `startGuard`, while a tap would be the rest of a double tap. */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(false);
  useEffect(() => {
    if (!isGuarded) return;
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);
  return { isGuarded, startGuard: () => setIsGuarded(true) };
}
