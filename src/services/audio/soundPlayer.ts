import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { applyAudioMode, AUDIO_PLAYER_OPTIONS } from './audioMode';
import { audioStore, setAudioBlocked } from './audioStore';
import { SOUND_ASSETS } from './soundAssets';
import type { SoundPlayer } from './soundPlayer.types';
import type { SoundName } from '../../../domain/alerts/sounds';

const RESUME_INTERVAL_MS = 1_000;

const players = new Map<SoundName, AudioPlayer>();
/** The sounds that should be playing. A looping one maps to the timer that resumes it. */
const activeSounds = new Map<SoundName, ReturnType<typeof setInterval> | undefined>();

function getPlayer(sound: SoundName): AudioPlayer {
  const player = players.get(sound) ?? createAudioPlayer(SOUND_ASSETS[sound], AUDIO_PLAYER_OPTIONS);
  players.set(sound, player);
  return player;
}

async function startPlayback(sound: SoundName, isLooping: boolean): Promise<void> {
  try {
    const player = getPlayer(sound);
    player.loop = isLooping;
    await applyAudioMode();
    if (player.currentTime > 0) await player.seekTo(0);
    if (!activeSounds.has(sound)) return;
    player.play();
    setAudioBlocked(false);
  } catch (error) {
    // iOS refuses to activate the audio session during a phone call.
    if (!audioStore.getState().isBlocked) console.warn(`Playback of ${sound} failed`, error);
    setAudioBlocked(true);
  }
}

export const soundPlayer: SoundPlayer = {
  prepare() {
    soundPlayer.play('silence', { isLooping: activeSounds.get('silence') !== undefined });
  },

  play(sound, { isLooping }) {
    // A phone call or unplugged headphones pause every player, and the system may not resume them.
    function resumeLoop(): void {
      if (!players.get(sound)?.playing) void startPlayback(sound, true);
    }
    clearInterval(activeSounds.get(sound));
    activeSounds.set(sound, isLooping ? setInterval(resumeLoop, RESUME_INTERVAL_MS) : undefined);
    void startPlayback(sound, isLooping);
  },

  stop(sound) {
    clearInterval(activeSounds.get(sound));
    activeSounds.delete(sound);
    players.get(sound)?.pause();
  },
};
