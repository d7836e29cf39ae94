import { limitAsync, retry, withTimeout } from 'es-toolkit';
import { Asset } from 'expo-asset';

import { setAudioBlocked } from './audioStore';
import { SOUND_ASSETS } from './soundAssets';
import type { SoundPlayer } from './soundPlayer.types';
import { RING_SOUNDS, type SoundName } from '../../../domain/alerts/sounds';

// expo-audio hides the rejection of a blocked autoplay, so this uses audio elements directly.

const AUDIBLE_SOUNDS: SoundName[] = [...RING_SOUNDS, 'notice'];
const DOWNLOAD_TIMEOUT_MS = 30_000;
const DOWNLOAD_RETRY_DELAY_MS = 5_000;

const elements = new Map<SoundName, HTMLAudioElement>();
const loopingSounds = new Set<SoundName>();
const objectUrls = new Map<SoundName, string>();

async function fetchSound(url: string): Promise<Blob> {
  const response = await fetch(url);
  const blob = await response.blob();
  if (response.ok && blob.type.startsWith('audio/')) return blob;
  throw new Error(`${url} returned status ${response.status} and type "${blob.type}"`);
}

/** One at a time, so that the most urgent sound comes first and the calls get half of a slow link. */
const downloadSound = limitAsync(
  (url: string) => withTimeout(() => fetchSound(url), DOWNLOAD_TIMEOUT_MS),
  1,
);

/** A browser releases an idle element's data, and could not download it again during an outage. */
async function keepInMemory(sound: SoundName, url: string): Promise<void> {
  const blob = await retry(() => downloadSound(url), { delay: DOWNLOAD_RETRY_DELAY_MS });
  objectUrls.set(sound, URL.createObjectURL(blob));
  // The playback of `silence` clears a block that only the failed download had caused.
  if (loopingSounds.has(sound) || sound === 'silence') await startPlayback(sound);
}

function getElement(sound: SoundName): HTMLAudioElement {
  const existingElement = elements.get(sound);
  if (existingElement) return existingElement;

  const { uri } = Asset.fromModule(SOUND_ASSETS[sound]);
  const element = Object.assign(new Audio(), { preload: 'none', src: uri });
  element.dataset.sound = sound;
  // Media keys and unplugged headphones pause an element.
  element.addEventListener('pause', () => {
    if (loopingSounds.has(sound)) void startPlayback(sound);
  });
  document.body.append(element);
  elements.set(sound, element);
  void keepInMemory(sound, uri);
  return element;
}

async function startPlayback(sound: SoundName): Promise<void> {
  const element = getElement(sound);
  const objectUrl = objectUrls.get(sound);
  if (objectUrl && element.src !== objectUrl) element.src = objectUrl;
  else if (element.error) element.load();
  try {
    await element.play();
    setAudioBlocked(false);
  } catch (error) {
    const isPausedByApp = error instanceof DOMException && error.name === 'AbortError';
    if (isPausedByApp) return;
    setAudioBlocked(true);
    unlockOnNextGesture();
  }
}

/** Safari allows playback per element, and only once a user gesture has called its `play`. */
function unlockElements(): void {
  for (const sound of AUDIBLE_SOUNDS) {
    void startPlayback(sound);
    if (!loopingSounds.has(sound)) getElement(sound).pause();
  }
  void startPlayback('silence');
}

function unlockOnNextGesture(): void {
  document.addEventListener('click', unlockElements, { capture: true, once: true });
}

export const soundPlayer: SoundPlayer = {
  prepare() {
    AUDIBLE_SOUNDS.forEach(getElement);
    loopingSounds.forEach((sound) => void startPlayback(sound));
    // The autoplay policy also applies to an unmuted silent file, so this detects a block early.
    void startPlayback('silence');
  },

  play(sound, { isLooping }) {
    if (isLooping) loopingSounds.add(sound);
    const element = getElement(sound);
    element.loop = isLooping;
    element.currentTime = 0;
    void startPlayback(sound);
  },

  stop(sound) {
    loopingSounds.delete(sound);
    elements.get(sound)?.pause();
  },
};
