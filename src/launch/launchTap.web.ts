/** A button of the launch screen, tapped before the app could handle it. */
export type LaunchTap = 'emergency' | 'regular';

export const LAUNCH_TAP_EVENT = 'launchtap';

// The history entry keeps a tap across a reload, even where storage is blocked.

export function readLaunchTap(): LaunchTap | undefined {
  return (window.history.state as { launchTap?: LaunchTap } | null)?.launchTap;
}

export function writeLaunchTap(launchTap: LaunchTap | undefined): void {
  window.history.replaceState({ ...(window.history.state as object | null), launchTap }, '');
}
