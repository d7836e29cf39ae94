import { useEffect } from 'react';

/**
 * Sends the browser's back button to `onBack`, by keeping one extra history entry for the same
 * URL. The entry stays when `onBack` becomes null, because removing it is asynchronous and would
 * race with the next tap.
 */
export function useSystemBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (onBack === null) return;
    const entryState = window.history.state as { isBackGuard?: boolean } | null;
    if (!entryState?.isBackGuard)
      window.history.pushState({ ...entryState, isBackGuard: true }, '');
    window.addEventListener('popstate', onBack);
    return () => window.removeEventListener('popstate', onBack);
  }, [onBack]);
}
