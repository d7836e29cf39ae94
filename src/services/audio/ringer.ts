import { useAudioStore } from './audioStore';
import { soundPlayer } from './soundPlayer';
import { selectMostUrgentSound, type RingSound, type SoundName } from './sounds';

type RingSource = 'alerts' | 'board' | 'connection';

const requestedSounds = new Map<RingSource, RingSound | null>();
let oneShotSound: SoundName | null = null;

function stopOneShotSound(): void {
  if (oneShotSound) soundPlayer.stop(oneShotSound);
  oneShotSound = null;
}

/** Sets the sound that `source` needs, or none. The most urgent sound of all sources loops. */
export function setRingSound(source: RingSource, sound: RingSound | null): void {
  requestedSounds.set(source, sound);
  const previousSound = useAudioStore.getState().ringingSound;
  const nextSound = selectMostUrgentSound([...requestedSounds.values()]);
  if (nextSound === previousSound) return;

  stopOneShotSound();
  if (previousSound) soundPlayer.stop(previousSound);
  if (nextSound) soundPlayer.play(nextSound, { isLooping: true });
  useAudioStore.setState({ ringingSound: nextSound });
}

/** Plays `sound` once. Does nothing while a sound loops, so that an alert is never masked. */
export function playSoundOnce(sound: SoundName): void {
  if (useAudioStore.getState().ringingSound) return;
  stopOneShotSound();
  oneShotSound = sound;
  soundPlayer.play(sound, { isLooping: false });
}

/** Loads the sounds and updates `isBlocked`. Called from a tap, it also lifts an autoplay block. */
export function prepareSounds(): void {
  soundPlayer.prepare();
}
