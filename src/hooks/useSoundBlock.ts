import { useStore } from 'zustand';
import { audioStore } from '../services/audio/audioStore';
import { prepareSounds } from '../services/audio/ringer';

/** `unblock` has to run inside a tap, since browsers allow playback only after a user gesture. */
export function useSoundBlock() {
  return { isBlocked: useStore(audioStore, (state) => state.isBlocked), unblock: prepareSounds };
}
