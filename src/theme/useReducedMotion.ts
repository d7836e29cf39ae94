import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionSetting = create(() => ({ isReduced: false }));

function setReducedMotion(isReduced: boolean) {
  useMotionSetting.setState({ isReduced });
}

/** Starts following the system's reduce-motion setting. Called once at startup. */
export async function watchReducedMotion(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  setReducedMotion(await AccessibilityInfo.isReduceMotionEnabled());
}

export function useReducedMotion(): boolean {
  return useMotionSetting((state) => state.isReduced);
}
