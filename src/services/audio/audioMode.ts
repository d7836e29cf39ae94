import { setAudioModeAsync } from 'expo-audio';
import type { SetCategoryOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/**
 * Options for every expo-audio player. Without `keepAudioSessionActive`, iOS deactivates the shared
 * session when a player pauses, which ends a recording and lets the system suspend the app.
 */
export const AUDIO_PLAYER_OPTIONS = { keepAudioSessionActive: true } as const;

/**
 * The `iosCategory` for dictation. The library's default is exclusive and uses the `measurement`
 * mode, which lowers the output volume of alerts.
 */
export const DICTATION_IOS_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

let isMicrophoneInUse = false;

/**
 * Call before playback. This is the app's only call of `setAudioModeAsync`, which resets every
 * field that it is not given.
 */
export async function applyAudioMode(): Promise<void> {
  // On Android each call turns the speakerphone on, also during a phone call. Playback works there
  // without a mode: a loop that pauses when the app leaves the screen is resumed by the player.
  if (Platform.OS === 'android') return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
    shouldRouteThroughEarpiece: false,
    allowsRecording: isMicrophoneInUse,
  });
}

/** Call before recording or dictation. Alerts keep playing through the loudspeaker. */
export function beginMicrophoneUse(): Promise<void> {
  isMicrophoneInUse = true;
  return applyAudioMode();
}

/** Call after recording or dictation has stopped or failed. */
export function endMicrophoneUse(): Promise<void> {
  isMicrophoneInUse = false;
  return applyAudioMode();
}
