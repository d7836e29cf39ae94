import { create } from 'zustand';

import type { RingSound } from './sounds';

type AudioState = {
  /** The sound that loops now, or would loop if playback were not blocked. */
  ringingSound: RingSound | null;
  /** True from a refused playback (autoplay policy, phone call) until one succeeds. */
  isBlocked: boolean;
};

export const useAudioStore = create<AudioState>(() => ({ ringingSound: null, isBlocked: false }));
