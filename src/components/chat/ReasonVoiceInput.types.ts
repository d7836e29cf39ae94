import type { VoiceRecording } from '../../../domain/model/message';

export interface ReasonVoiceInputProps {
  /** Dictation appends to this text. */
  text: string;
  onChangeText: (text: string) => void;
  recording: VoiceRecording | null;
  onChangeRecording: (recording: VoiceRecording | null) => void;
}
