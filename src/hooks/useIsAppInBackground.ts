import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isAppInBackground, lockScreenStore } from '../services/lockScreen/lockScreenStore';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  const stopWatchingLockScreen = lockScreenStore.subscribe(onChange);
  return () => {
    subscription.remove();
    stopWatchingLockScreen();
  };
}

/** True on a locked phone, behind another app and in a hidden tab. */
export function useIsAppInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInBackground);
}
