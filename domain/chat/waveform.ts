import { WAVEFORM_BAR_COUNT } from './limits';

/** Quieter input counts as silence. */
const NOISE_FLOOR_DECIBELS = -50;
export const MAX_LEVEL = 100;

/** Maps a microphone reading in dBFS to an integer from 0 to `MAX_LEVEL`. */
export function convertDecibelsToLevel(decibels: number): number {
  const fraction = 1 - decibels / NOISE_FLOOR_DECIBELS;
  return Math.round(Math.min(1, Math.max(0, fraction)) * MAX_LEVEL);
}

/** Resamples `levels` to `WAVEFORM_BAR_COUNT` bars, each the peak of its interval. */
export function createWaveform(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const start = Math.floor(index * levelsPerBar);
    return Math.max(0, ...levels.slice(start, Math.ceil((index + 1) * levelsPerBar)));
  });
}
