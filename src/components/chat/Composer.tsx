import { useState } from 'react';

import { MAX_MESSAGE_LENGTH } from '../../../domain/chat/limits';
import type { VoiceRecording } from '../../../domain/model/message';
import { useVoiceInput } from '../../hooks/chat/useVoiceInput';
import { deleteRecording } from '../../services/chat/recordingFiles';
import type { ComposerProps } from './Composer.types';
import { StoppedRecordingPrompt } from './StoppedRecordingPrompt';
import { VoiceComposer } from './VoiceComposer';

export function Composer({ onSendRecording, ...composerProps }: ComposerProps) {
  const { senderKind, text, onChangeText } = composerProps;
  // A recording that ran into the limit may be a forgotten one, so it is never sent unasked.
  const [stoppedRecording, setStoppedRecording] = useState<VoiceRecording | null>(null);
  const voiceInput = useVoiceInput({
    text,
    maxLength: MAX_MESSAGE_LENGTH,
    onChangeText,
    onRecorded: (recording, cause) =>
      cause === 'time_limit' ? setStoppedRecording(recording) : onSendRecording(recording),
  });

  if (stoppedRecording === null)
    return <VoiceComposer {...composerProps} voiceInput={voiceInput} />;
  return (
    <StoppedRecordingPrompt
      recording={stoppedRecording}
      senderKind={senderKind}
      onDiscard={() => {
        deleteRecording(stoppedRecording.uri);
        setStoppedRecording(null);
      }}
      onSend={() => {
        onSendRecording(stoppedRecording);
        setStoppedRecording(null);
      }}
    />
  );
}
