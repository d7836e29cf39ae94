import { soundPlayer } from '../audio/soundPlayer';
import type { BackgroundSession } from './backgroundSession.types';

/** iOS: the system does not suspend an app that is playing audio, so a silent file loops. */
export const backgroundSession: BackgroundSession = {
  async start() {
    soundPlayer.play('silence', { isLooping: true });
  },

  async stop() {
    soundPlayer.stop('silence');
  },

  isRunning: null,
};
