import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../storage/readonlyStore';

const store = createStore(() => ({ isBlocked: false }));

/** `isBlocked` is true from a refused playback (autoplay policy, phone call) until one succeeds. */
export const audioStore: ReadonlyStore<{ isBlocked: boolean }> = store;

export function setAudioBlocked(isBlocked: boolean): void {
  store.setState({ isBlocked });
}
