import { useEffect } from 'react';
import {
  LAUNCH_TAP_EVENT,
  readLaunchTap,
  readLaunchTapTimeMs,
  writeLaunchTap,
  type LaunchTap,
} from '../../launch/launchTap.web';

/** Passes each tap on the launch screen to `onTap`, once. With null, the tap keeps waiting. */
export function useLaunchTap(onTap: ((tap: LaunchTap, tappedAtMs: number) => void) | null): void {
  useEffect(() => {
    if (onTap === null) return;
    const consumeTap = () => {
      const tap = readLaunchTap();
      if (tap === undefined) return;
      onTap(tap, readLaunchTapTimeMs());
      writeLaunchTap(undefined);
    };
    consumeTap();
    window.addEventListener(LAUNCH_TAP_EVENT, consumeTap);
    return () => window.removeEventListener(LAUNCH_TAP_EVENT, consumeTap);
  }, [onTap]);
}
