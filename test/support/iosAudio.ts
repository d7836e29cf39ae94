// A stand-in for expo-audio on an iPhone that is locked and muted, following the library's docs.
// The importing test file uses fake timers.
import { createAudioPlayer, setAudioModeAsync, type AudioMode } from 'expo-audio';

// Each asset is replaced by its name, so that a player reveals which sound it holds.
jest.mock('../../src/services/audio/soundAssets', () => ({
  SOUND_ASSETS: new Proxy({}, { get: (_, name) => name }),
}));

export const iosAudio = {
  players: new Map<unknown, { playing: boolean; loop: boolean }>(),
  mode: {} as Partial<AudioMode>,
  isSessionActive: false,
  isSessionRefused: false,
};

function createPlayer(sound: unknown, options?: { keepAudioSessionActive?: boolean }) {
  const player = {
    playing: false,
    loop: false,
    addListener() {},
    remove() {},
    release() {},
    play() {
      if (iosAudio.isSessionRefused) throw new Error('Session activation failed');
      player.playing = true;
      iosAudio.isSessionActive = true;
    },
    pause() {
      player.playing = false;
      if (!options?.keepAudioSessionActive) iosAudio.isSessionActive = false;
    },
  };
  iosAudio.players.set(sound, player);
  return player;
}

/** Pauses every player, as a phone call does. */
export function interruptPlayback(): void {
  iosAudio.players.forEach((player) => (player.playing = false));
}

/** The sounds that reach the loudspeaker and that another app's audio does not end. */
export async function getPlayingSounds() {
  await jest.advanceTimersByTimeAsync(0);
  const { mode, players } = iosAudio;
  if (!mode.playsInSilentMode || !mode.shouldPlayInBackground) return [];
  if (mode.shouldRouteThroughEarpiece || mode.interruptionMode !== 'mixWithOthers') return [];
  return [...players].filter(([, player]) => player.playing).map(([sound]) => sound);
}

beforeEach(() => {
  interruptPlayback();
  Object.assign(iosAudio, { mode: {}, isSessionActive: false, isSessionRefused: false });
  (createAudioPlayer as jest.Mock).mockImplementation(createPlayer);
  // Each call resets the fields that it is not given.
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => void (iosAudio.mode = mode));
});
