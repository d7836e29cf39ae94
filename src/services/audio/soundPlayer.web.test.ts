import { audioStore, setAudioBlocked } from './audioStore';
import { soundPlayer } from './soundPlayer';

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ uri: '/sound.wav' }) } }));

const playingSounds = new Set<string | undefined>();
let isAutoplayAllowed = false;
let isOnline = true;

globalThis.fetch = async () =>
  ({ ok: true, blob: async () => new Blob([], { type: 'audio/wav' }) }) as Response;
URL.createObjectURL = () => 'blob:sound';

async function playElement(this: HTMLMediaElement) {
  if (!isAutoplayAllowed) throw new DOMException('No user gesture', 'NotAllowedError');
  if (!isOnline && !this.src.startsWith('blob:'))
    throw new DOMException('No source', 'NotSupportedError');
  playingSounds.add(this.dataset.sound);
}

function pauseElement(this: HTMLMediaElement) {
  playingSounds.delete(this.dataset.sound);
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  isAutoplayAllowed = false;
  isOnline = true;
  setAudioBlocked(false);
  jest.spyOn(HTMLMediaElement.prototype, 'play').mockImplementation(playElement);
  jest.spyOn(HTMLMediaElement.prototype, 'pause').mockImplementation(pauseElement);
});

afterEach(() => soundPlayer.stop('emergency'));

it('detects blocked autoplay before anything rings', async () => {
  soundPlayer.prepare();
  await flushPromises();

  expect(audioStore.getState().isBlocked).toBe(true);
});

it('stays blocked after a click if playback is still refused', async () => {
  soundPlayer.prepare();
  await flushPromises();

  document.body.click();
  await flushPromises();

  expect(audioStore.getState().isBlocked).toBe(true);
});

it('starts a blocked loop, and no other audible sound, on the next click', async () => {
  soundPlayer.play('emergency', { isLooping: true });
  await flushPromises();

  isAutoplayAllowed = true;
  document.body.click();
  await flushPromises();

  expect([...playingSounds]).toEqual(['emergency', 'silence']);
  expect(audioStore.getState().isBlocked).toBe(false);
});

it('plays a prepared sound without a network', async () => {
  isAutoplayAllowed = true;
  soundPlayer.prepare();
  await flushPromises();

  isOnline = false;
  soundPlayer.play('emergency', { isLooping: true });
  await flushPromises();

  expect(playingSounds).toContain('emergency');
  expect(audioStore.getState().isBlocked).toBe(false);
});
