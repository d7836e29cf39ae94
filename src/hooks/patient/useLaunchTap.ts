import type { LaunchTapHandlers } from '../../launch/launchTap.web';

/** Only the site has a launch screen with buttons. */
export function useLaunchTap(_handlers: LaunchTapHandlers | null): void {}
