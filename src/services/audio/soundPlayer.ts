import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { applyAudioMode, AUDIO_PLAYER_OPTIONS } from './audioMode';
import { audioStore, setAudioBlocked } from './audioStore';
import { SOUND_ASSETS } from './soundAssets';
import type { SoundPlayer } from './soundPlayer.types';
import type { SoundName } from '../../../domain/alerts/sounds';

const RESUME_INTERVAL_MS = 1_000;

interface Playback {
  player?: AudioPlayer;
  /** Set for a loop. */
  resumeTimer?: ReturnType<typeof setInterval>;
}

/** The sounds that should be playing. */
const playbacks = new Map<SoundName, Playback>();

function createPlayer(sound: SoundName, isLooping: boolean): AudioPlayer {
  const player = createAudioPlayer(SOUND_ASSETS[sound], AUDIO_PLAYER_OPTIONS);
  player.loop = isLooping;
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    const isCurrent = playbacks.get(sound)?.player === player;
    if (didJustFinish && !isLooping && isCurrent) soundPlayer.stop(sound);
  });
  return player;
}

async function startPlayback(sound: SoundName, playback: Playback): Promise<void> {
  try {
    await applyAudioMode();
    if (playbacks.get(sound) !== playback) return;
    playback.player ??= createPlayer(sound, playback.resumeTimer !== undefined);
    playback.player.play();
    setAudioBlocked(false);
  } catch (error) {
    // iOS refuses to activate the audio session during a phone call.
    if (!audioStore.getState().isBlocked) console.warn(`Playback of ${sound} failed`, error);
    setAudioBlocked(true);
  }
}

export const soundPlayer: SoundPlayer = {
  prepare() {
    soundPlayer.play('silence', { isLooping: playbacks.get('silence')?.resumeTimer !== undefined });
  },

  play(sound, { isLooping }) {
    soundPlayer.stop(sound);
    const playback: Playback = {};
    playbacks.set(sound, playback);
    // A phone call or unplugged headphones pause every player, and the system may not resume them.
    if (isLooping) {
      playback.resumeTimer = setInterval(() => {
        if (!playback.player?.playing) void startPlayback(sound, playback);
      }, RESUME_INTERVAL_MS);
    }
    void startPlayback(sound, playback);
  },

  stop(sound) {
    const { player, resumeTimer } = playbacks.get(sound) ?? {};
    playbacks.delete(sound);
    clearInterval(resumeTimer);
    // On Android each player has a media session, through which a headset's Play button resumes it.
    player?.pause();
    player?.remove();
    player?.release();
  },
};
