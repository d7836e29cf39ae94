import { useEffect, useEffectEvent } from 'react';

/** Calls `onIdle` once `activityKey` has been unchanged for `timeoutMs`. Null disables it. */
export function useIdleTimeout(timeoutMs: number | null, activityKey: string, onIdle: () => void) {
  const handleIdle = useEffectEvent(onIdle);
  useEffect(() => {
    if (timeoutMs === null) return;
    const timer = setTimeout(() => handleIdle(), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs, activityKey]);
}
