import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { backgroundSession } from './backgroundSession';

const TEXT = { title: 'Wardlight', body: 'Listening for calls' };
const player = { loop: false, play: jest.fn(), pause: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
});

afterEach(async () => {
  await backgroundSession.stop();
  jest.useRealTimers();
});

it('acceptance 7: a looping background audio session keeps the app listening', async () => {
  await backgroundSession.start(TEXT);
  await jest.advanceTimersByTimeAsync(0);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

it('does not resume playback after the session stops', async () => {
  await backgroundSession.start(TEXT);
  await jest.advanceTimersByTimeAsync(0);
  player.play.mockClear();

  await backgroundSession.stop();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(player.play).not.toHaveBeenCalled();
});
