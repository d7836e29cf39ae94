import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { playSoundOnce, setRingSound } from './ringer';

// A stand-in for expo-audio on Android, following the library's source.

/** Each player has a media session until it is released. */
const mediaSessions = new Set<ReturnType<typeof createPlayer>>();
let isSpeakerphoneOn = false;

function createPlayer() {
  const player = {
    playing: false,
    statusListener: (_: { didJustFinish: boolean }) => {},
    addListener: (_: string, listener: () => void) => void (player.statusListener = listener),
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    remove() {},
    release: (): boolean => mediaSessions.delete(player),
  };
  return player;
}

async function isPlaying(): Promise<boolean> {
  await jest.advanceTimersByTimeAsync(0);
  return [...mediaSessions].some((player) => player.playing);
}

function pressHeadsetPlay(): void {
  mediaSessions.forEach((player) => player.play());
}

beforeEach(() => {
  jest.useFakeTimers();
  mediaSessions.clear();
  isSpeakerphoneOn = false;
  (createAudioPlayer as jest.Mock).mockImplementation(() => {
    const player = createPlayer();
    mediaSessions.add(player);
    return player;
  });
  jest.mocked(setAudioModeAsync).mockImplementation(async () => void (isSpeakerphoneOn = true));
});

afterEach(() => setRingSound(null));

it('a headset’s Play button does not restart an answered alert', async () => {
  setRingSound('emergency');
  expect(await isPlaying()).toBe(true);
  setRingSound(null);

  pressHeadsetPlay();

  expect(await isPlaying()).toBe(false);
});

it('a headset’s Play button does not repeat a sound that has finished', async () => {
  playSoundOnce('regular');
  expect(await isPlaying()).toBe(true);
  for (const player of mediaSessions) {
    player.pause();
    player.statusListener({ didJustFinish: true });
  }

  pressHeadsetPlay();

  expect(await isPlaying()).toBe(false);
});

it('an alert does not switch a phone call to the speaker', async () => {
  setRingSound('regular_loud');

  expect(await isPlaying()).toBe(true);
  expect(isSpeakerphoneOn).toBe(false);
});
