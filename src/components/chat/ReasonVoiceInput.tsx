import { MAX_REASON_LENGTH } from '../../../domain/limits';
import { useVoiceInput } from '../../hooks/chat/useVoiceInput';
import { deleteRecording } from '../../services/chat/recordingFiles';
import { ReasonVoiceControls } from './ReasonVoiceControls';
import type { ReasonVoiceInputProps } from './ReasonVoiceInput.types';

/** The "say" half of "Write or say": a recording to attach to the call, or dictation. */
export function ReasonVoiceInput({
  text,
  onChangeText,
  recording,
  onChangeRecording,
}: ReasonVoiceInputProps) {
  const voiceInput = useVoiceInput({
    text,
    maxLength: MAX_REASON_LENGTH,
    onChangeText,
    onRecorded: onChangeRecording,
  });

  function discardRecording() {
    if (recording) deleteRecording(recording.uri);
    onChangeRecording(null);
  }

  return (
    <ReasonVoiceControls
      voiceInput={voiceInput}
      recording={recording}
      onDiscard={discardRecording}
    />
  );
}
