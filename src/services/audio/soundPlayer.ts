import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { applyAudioMode, AUDIO_PLAYER_OPTIONS } from './audioMode';
import { audioStore, setAudioBlocked } from './audioStore';
import { SOUND_ASSETS } from './soundAssets';
import type { SoundPlayer } from './soundPlayer.types';
import type { SoundName } from '../../../domain/alerts/sounds';

const RESUME_INTERVAL_MS = 1_000;

const players = new Map<SoundName, AudioPlayer>();
const activeSounds = new Set<SoundName>();
const resumeTimers = new Map<SoundName, ReturnType<typeof setInterval>>();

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

function stopResuming(sound: SoundName): void {
  clearInterval(resumeTimers.get(sound));
  resumeTimers.delete(sound);
}

/** A phone call or unplugged headphones pause every player, and the system may not resume them. */
function startResuming(sound: SoundName): void {
  const timer = setInterval(() => {
    if (!players.get(sound)?.playing) void startPlayback(sound, true);
  }, RESUME_INTERVAL_MS);
  resumeTimers.set(sound, timer);
}

export const soundPlayer: SoundPlayer = {
  prepare() {
    soundPlayer.play('silence', { isLooping: resumeTimers.has('silence') });
  },

  play(sound, { isLooping }) {
    activeSounds.add(sound);
    stopResuming(sound);
    if (isLooping) startResuming(sound);
    void startPlayback(sound, isLooping);
  },

  stop(sound) {
    activeSounds.delete(sound);
    stopResuming(sound);
    players.get(sound)?.pause();
  },
};
