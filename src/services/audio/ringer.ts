import type { RingSound, SoundName } from '../../../domain/alerts/sounds';
import { soundPlayer } from './soundPlayer';

let loopingSound: RingSound | null = null;
let oneShotSound: SoundName | null = null;

function stopOneShotSound(): void {
  if (oneShotSound) soundPlayer.stop(oneShotSound);
  oneShotSound = null;
}

/** Loops `sound` in place of the current one. Null stops the loop. */
export function setRingSound(sound: RingSound | null): void {
  if (sound === loopingSound) return;
  stopOneShotSound();
  if (loopingSound) soundPlayer.stop(loopingSound);
  loopingSound = sound;
  if (sound) soundPlayer.play(sound, { isLooping: true });
}

/** Plays `sound` once. Does nothing while a sound loops, so that an alert is never masked. */
export function playSoundOnce(sound: SoundName): void {
  if (loopingSound) return;
  stopOneShotSound();
  oneShotSound = sound;
  soundPlayer.play(sound, { isLooping: false });
}

/** Loads the sounds and updates `isBlocked`. Called from a tap, it also lifts an autoplay block. */
export function prepareSounds(): void {
  soundPlayer.prepare();
}
