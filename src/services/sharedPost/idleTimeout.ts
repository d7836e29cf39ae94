import { Keyboard } from 'react-native';
import type { Unsubscribe } from '../firebase/types';
import { subscribeToUserInput } from './userInput';

export const IDLE_TIMEOUT_MS = 60_000;
/** Typing on a phone's or tablet's keyboard produces no touch event. */
const TYPING_TIMEOUT_MS = 180_000;

let restartTimeout: (() => void) | undefined;

/** Called for each touch, and while a voice message records or plays, which can outlast the timeout. */
export function reportUserInput(): void {
  restartTimeout?.();
}

/** Calls `onIdle` once for each period without user input. */
export function subscribeToIdleTimeout(onIdle: () => void): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  restartTimeout = () => {
    clearTimeout(timeout);
    timeout = setTimeout(onIdle, Keyboard.isVisible() ? TYPING_TIMEOUT_MS : IDLE_TIMEOUT_MS);
  };
  restartTimeout();
  const stopWatchingInput = subscribeToUserInput(reportUserInput);
  return () => {
    stopWatchingInput();
    clearTimeout(timeout);
    restartTimeout = undefined;
  };
}
