import { act } from '@testing-library/react-native';
import { useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export const RECORDING_URI = 'file:///cache/recording.m4a';

/** Installs a recorder whose duration follows Jest's clock. */
export function mockRecorder() {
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

/** Installs an on-device recognizer for `installedLocales`, whose events the test emits. */
export function mockSpeechRecognizer(installedLocales: string[]) {
  const listeners = new Map<string, (event: unknown) => void>();
  const recognizer = {
    start: jest.fn(),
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
