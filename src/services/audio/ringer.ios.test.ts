import { expectLog } from '../../../test/support/expectLog';
import { getPlayingSounds, interruptPlayback, iosAudio } from '../../../test/support/iosAudio';
import { beginMicrophoneUse, endMicrophoneUse } from './audioMode';
import { audioStore } from './audioStore';
import { playSoundOnce, setRingSound } from './ringer';

jest.useFakeTimers();
afterEach(() => setRingSound(null));

it('acceptance 7: an emergency loops in silent mode and in the background', async () => {
  setRingSound('emergency');

  expect(await getPlayingSounds()).toEqual(['emergency']);
  expect(iosAudio.players.get('emergency')?.loop).toBe(true);
});

it('keeps the audio session active after a sound stops, so that the app keeps running', async () => {
  setRingSound('emergency');
  await getPlayingSounds();

  setRingSound(null);

  expect(iosAudio.isSessionActive).toBe(true);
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
  iosAudio.isSessionRefused = true;
  setRingSound('regular');
  await getPlayingSounds();
  expect(audioStore.getState().isBlocked).toBe(true);

  iosAudio.isSessionRefused = false;
  await jest.advanceTimersByTimeAsync(1_000);

  expect(audioStore.getState().isBlocked).toBe(false);
});

it('plays a one-shot sound without looping', async () => {
  playSoundOnce('regular');

  expect(await getPlayingSounds()).toEqual(['regular']);
  expect(iosAudio.players.get('regular')?.loop).toBe(false);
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
  expect(iosAudio.mode.allowsRecording).toBe(true);
  await endMicrophoneUse();
});
