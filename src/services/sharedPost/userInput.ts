import { Keyboard } from 'react-native';
import type { Unsubscribe } from '../firebase/types';

/** Reports the input that is not a touch. */
export function subscribeToUserInput(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
