import type { Unsubscribe } from '../firebase/types';

const INPUT_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

/** Reports the input that is not a touch. Text fields stop key events, so this captures them. */
export function subscribeToUserInput(listener: () => void): Unsubscribe {
  INPUT_EVENTS.forEach((name) => document.addEventListener(name, listener, true));
  return () => INPUT_EVENTS.forEach((name) => document.removeEventListener(name, listener, true));
}
