import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const KEEP_AWAKE_TAG = 'station-board';

/**
 * Keeps the screen on until the returned function is called. A browser releases the lock when the
 * tab is hidden and expo-keep-awake does not request it again, so every resume does.
 */
export function keepScreenAwake(): () => void {
  let lastRequest = requestLock();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') lastRequest = requestLock();
  });

  return () => {
    subscription.remove();
    lastRequest
      .then((isLocked) => (isLocked ? deactivateKeepAwake(KEEP_AWAKE_TAG) : undefined))
      .catch((error: unknown) => console.warn('Releasing the screen wake lock failed', error));
  };
}

/** Browsers refuse the lock on a hidden tab, without HTTPS and in battery-saver mode. */
async function requestLock(): Promise<boolean> {
  try {
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return true;
  } catch (error) {
    console.warn('The screen wake lock was refused', error);
    return false;
  }
}
