import { getPlayingSounds, iosAudio } from '../../../test/support/iosAudio';
import { backgroundSession } from './backgroundSession';

jest.useFakeTimers();
beforeEach(() => backgroundSession.start({ title: 'Wardlight', body: 'Listening for calls' }));
afterEach(() => backgroundSession.stop());

it('acceptance 7: a looping background audio session keeps the app listening', async () => {
  expect(await getPlayingSounds()).toEqual(['silence']);
  expect(iosAudio.players.get('silence')?.loop).toBe(true);
});

it('does not resume playback after the session stops', async () => {
  await getPlayingSounds();

  await backgroundSession.stop();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await getPlayingSounds()).toEqual([]);
});
