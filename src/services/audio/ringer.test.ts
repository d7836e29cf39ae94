import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { expectLog } from '../../../test/support/expectLog';
import { beginMicrophoneUse, endMicrophoneUse } from './audioMode';
import { audioStore } from './audioStore';
import { playSoundOnce, setRingSound } from './ringer';

// Each asset is replaced by its name, so that a player reveals which sound it holds.
jest.mock('./soundAssets', () => ({ SOUND_ASSETS: new Proxy({}, { get: (_, name) => name }) }));

const players = new Map<unknown, { playing: boolean; loop: boolean }>();
let isAudioSessionRefused = false;

function createFakePlayer(sound: unknown) {
  const player = {
    playing: false,
    loop: false,
    currentTime: 0,
    play() {
      if (isAudioSessionRefused) throw new Error('Session activation failed');
      player.playing = true;
    },
    pause() {
      player.playing = false;
    },
  };
  players.set(sound, player);
  return player;
}

async function getPlayingSounds() {
  await jest.advanceTimersByTimeAsync(0);
  return [...players].filter(([, player]) => player.playing).map(([sound]) => sound);
}

function interruptPlayback() {
  players.forEach((player) => (player.playing = false));
}

beforeEach(() => {
  jest.useFakeTimers();
  (createAudioPlayer as jest.Mock).mockImplementation(createFakePlayer);
});

afterEach(() => {
  isAudioSessionRefused = false;
  setRingSound(null);
  interruptPlayback();
  jest.useRealTimers();
});

it('acceptance 7: an emergency loops in silent mode and in the background', async () => {
  setRingSound('emergency');

  expect(await getPlayingSounds()).toEqual(['emergency']);
  expect(players.get('emergency')?.loop).toBe(true);
  expect(createAudioPlayer).toHaveBeenCalledWith('emergency', { keepAudioSessionActive: true });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
  });
});

it('replaces the sound that loops', async () => {
  setRingSound('connection_lost');
  setRingSound('emergency');

  expect(await getPlayingSounds()).toEqual(['emergency']);
});

it('stays silent when a sound is withdrawn before playback begins', async () => {
  setRingSound('regular');
  setRingSound(null);

  expect(await getPlayingSounds()).toEqual([]);
});

it('resumes a loop that the system paused', async () => {
  setRingSound('regular');
  await getPlayingSounds();

  interruptPlayback();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await getPlayingSounds()).toEqual(['regular']);
});

it('reports a refused playback as blocked until a retry succeeds', async () => {
  expectLog(/Playback of regular failed/);
  isAudioSessionRefused = true;
  setRingSound('regular');
  await getPlayingSounds();
  expect(audioStore.getState().isBlocked).toBe(true);

  isAudioSessionRefused = false;
  await jest.advanceTimersByTimeAsync(1_000);

  expect(audioStore.getState().isBlocked).toBe(false);
});

it('plays a one-shot sound without looping', async () => {
  playSoundOnce('regular');

  expect(await getPlayingSounds()).toEqual(['regular']);
  expect(players.get('regular')?.loop).toBe(false);
});

it('skips a one-shot sound while an alert rings', async () => {
  setRingSound('emergency');

  playSoundOnce('notice');

  expect(await getPlayingSounds()).toEqual(['emergency']);
});

it('rings during a recording without ending it', async () => {
  await beginMicrophoneUse();

  setRingSound('emergency');

  expect(await getPlayingSounds()).toEqual(['emergency']);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
  await endMicrophoneUse();
});
