import type { LaunchTap } from '../../launch/launchTap.web';

/** Only the site has a launch screen with buttons. */
export function useLaunchTap(_onTap: ((tap: LaunchTap, tappedAtMs: number) => void) | null): void {}
