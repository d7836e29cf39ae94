import type { SoundName } from '../../../domain/alerts/sounds';

export type SoundPlayer = {
  /** Loads the sounds, so that they play without a network, and detects blocked playback. */
  prepare(): void;
  /** Plays `sound` from its start. A failure sets `isBlocked` in the audio store. */
  play(sound: SoundName, options: { isLooping: boolean }): void;
  stop(sound: SoundName): void;
};
