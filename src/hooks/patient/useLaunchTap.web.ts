import { useEffect } from 'react';
import { subscribeToLaunchTaps, type LaunchTapHandlers } from '../../launch/launchTap.web';

/** Handles each tap on the launch screen, once. With null, the tap keeps waiting. */
export function useLaunchTap(handlers: LaunchTapHandlers | null): void {
  useEffect(() => (handlers ? subscribeToLaunchTaps(handlers) : undefined), [handlers]);
}
