/** A button of the launch screen, tapped before the app could handle it. */
export type LaunchTap = 'emergency' | 'regular';

export const LAUNCH_TAP_EVENT = 'launchtap';

// The history entry keeps a tap across a reload, even where storage is blocked.

export function readLaunchTap(): LaunchTap | undefined {
  return (window.history.state as { launchTap?: LaunchTap } | null)?.launchTap;
}

/** Device time. A browser can restore the history entry days later. */
function readLaunchTapTimeMs(): number {
  return (window.history.state as { launchTapAtMs?: number } | null)?.launchTapAtMs ?? 0;
}

export function writeLaunchTap(launchTap: LaunchTap | undefined): void {
  const state = window.history.state as object | null;
  window.history.replaceState({ ...state, launchTap, launchTapAtMs: Date.now() }, '');
}

export type LaunchTapHandlers = Partial<Record<LaunchTap, (tappedAtMs: number) => void>>;

/** Passes the waiting tap and each later one to its handler, once. Without one, it keeps waiting. */
export function subscribeToLaunchTaps(handlers: LaunchTapHandlers): () => void {
  function consumeTap(): void {
    const tap = readLaunchTap();
    const handleTap = tap && handlers[tap];
    if (!handleTap) return;
    handleTap(readLaunchTapTimeMs());
    writeLaunchTap(undefined);
  }
  consumeTap();
  window.addEventListener(LAUNCH_TAP_EVENT, consumeTap);
  return () => window.removeEventListener(LAUNCH_TAP_EVENT, consumeTap);
}
