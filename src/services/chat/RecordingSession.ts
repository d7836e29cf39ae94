import {
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

import { MAX_VOICE_DURATION_MS, VOICE_BIT_RATE } from '../../../domain/chat/limits';
import { convertDecibelsToLevel, createWaveform } from '../../../domain/chat/waveform';
import type { VoiceRecording } from '../../../domain/model/message';
import { beginMicrophoneUse, endMicrophoneUse } from '../audio/audioMode';
import { deleteRecording } from './recordingFiles';

export const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: VOICE_BIT_RATE,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};

export interface RecordingProgress {
  durationMs: number;
  /** One microphone level for each call of `readProgress`. */
  levels: number[];
}

/** One recording, from opening the microphone to releasing it. */
export class RecordingSession {
  private readonly uri: string;
  private levels: number[] = [];

  private constructor(private readonly recorder: AudioRecorder) {
    if (!recorder.uri) throw new Error('The prepared recorder has no uri');
    this.uri = recorder.uri;
  }

  /** Resolves to null when the microphone permission is denied. */
  static async start(recorder: AudioRecorder): Promise<RecordingSession | null> {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) return null;
    try {
      await beginMicrophoneUse();
      // Without options, iOS reuses the previous file, which may still be waiting for upload.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      return new RecordingSession(recorder);
    } catch (error) {
      await endMicrophoneUse();
      throw error;
    }
  }

  readProgress(): RecordingProgress {
    const { durationMillis, metering = -Infinity } = this.recorder.getStatus();
    this.levels = [...this.levels, convertDecibelsToLevel(metering)];
    const durationMs = Math.min(Math.round(durationMillis), MAX_VOICE_DURATION_MS);
    return { durationMs, levels: this.levels };
  }

  async stop(): Promise<VoiceRecording> {
    try {
      const { durationMs, levels } = this.readProgress();
      await this.recorder.stop();
      return { uri: this.uri, durationMs, levels: createWaveform(levels) };
    } finally {
      await endMicrophoneUse();
    }
  }

  /** For a recorder that was already released, which stops it and makes its methods throw. */
  async releaseMicrophone(): Promise<void> {
    await endMicrophoneUse();
    deleteRecording(this.uri);
  }
}
