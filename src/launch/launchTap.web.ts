/** A button of the launch screen, tapped before the app could handle it. */
export type LaunchTap = 'emergency' | 'regular';

export const LAUNCH_TAP_EVENT = 'launchtap';

// The history entry keeps a tap across a reload, even where storage is blocked.

export function readLaunchTap(): LaunchTap | undefined {
  return (window.history.state as { launchTap?: LaunchTap } | null)?.launchTap;
}

/** Device time. A browser can restore the history entry days later. */
export function readLaunchTapTimeMs(): number {
  return (window.history.state as { launchTapAtMs?: number } | null)?.launchTapAtMs ?? 0;
}

export function writeLaunchTap(launchTap: LaunchTap | undefined): void {
  const state = window.history.state as object | null;
  window.history.replaceState({ ...state, launchTap, launchTapAtMs: Date.now() }, '');
}
