import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

/** Starts following the system's reduce-motion setting. Called once at startup. */
export async function watchReducedMotion(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', useReducedMotion.setState);
  useReducedMotion.setState(await AccessibilityInfo.isReduceMotionEnabled());
}
