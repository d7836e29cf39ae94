import { act } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder, type AudioRecorder } from 'expo-audio';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

export const RECORDING_URI = 'file:///cache/recording.m4a';

/**
 * The audio session of an iPhone whose silent switch is on. It changes as the iOS sources of
 * expo-audio and expo-speech-recognition change the real one.
 */
export const audioSession = {
  alertOutput: 'muted' as 'muted' | 'earpiece' | 'loudspeaker',
  isExclusive: false,
  isMicrophoneReserved: false,
};

const applyAudioMode: typeof setAudioModeAsync = async (mode) => {
  const { allowsRecording = false, interruptionMode = 'mixWithOthers' } = mode;
  const output = allowsRecording && mode.shouldRouteThroughEarpiece ? 'earpiece' : 'loudspeaker';
  audioSession.alertOutput = mode.playsInSilentMode ? output : 'muted';
  audioSession.isExclusive = interruptionMode !== 'mixWithOthers';
  audioSession.isMicrophoneReserved = allowsRecording;
};

function applyDictationCategory({ iosCategory }: ExpoSpeechRecognitionOptions): void {
  const options = iosCategory?.categoryOptions ?? ['defaultToSpeaker'];
  audioSession.alertOutput = options.includes('defaultToSpeaker') ? 'loudspeaker' : 'earpiece';
  audioSession.isExclusive = !options.includes('mixWithOthers');
}

/** Installs a recorder whose duration follows Jest's clock, and resets `audioSession`. */
export function mockRecorder() {
  void applyAudioMode({});
  jest.mocked(setAudioModeAsync).mockImplementation(applyAudioMode);
  let startedAtMs = 0;
  const recorder = {
    uri: RECORDING_URI,
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: jest.fn(() => void (startedAtMs = Date.now())),
    stop: jest.fn(async () => undefined),
    getStatus: () => ({ durationMillis: Date.now() - startedAtMs, metering: -25 }),
  };
  jest.mocked(useAudioRecorder).mockReturnValue(recorder as unknown as AudioRecorder);
  return recorder;
}

/**
 * Installs a recognizer for `installedLocales`, whose events the test emits. It has no network, so
 * recognition that may use a server fails.
 */
export function mockSpeechRecognizer(installedLocales: string[]) {
  const listeners = new Map<string, (event: unknown) => void>();
  const recognizer = {
    start: jest.fn((options: ExpoSpeechRecognitionOptions) => {
      applyDictationCategory(options);
      if (options.requiresOnDeviceRecognition) return;
      listeners.get('error')?.({ error: 'network' });
      listeners.get('end')?.(undefined);
    }),
    stop: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: installedLocales, installedLocales }),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    addListener(eventName: string, listener: (event: unknown) => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
  Object.assign(ExpoSpeechRecognitionModule, recognizer);
  return {
    ...recognizer,
    emitEvent: (eventName: string, event?: unknown) =>
      act(async () => listeners.get(eventName)?.(event)),
  };
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
