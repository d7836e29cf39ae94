import { setAudioModeAsync } from 'expo-audio';
import type { SetCategoryOptions } from 'expo-speech-recognition';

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
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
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
