import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Sends Android's back button to `onBack`. With null, the button leaves the screen as usual. */
export function useSystemBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (onBack === null) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
