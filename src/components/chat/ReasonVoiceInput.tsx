import Mic from 'lucide-react-native/icons/mic';
import Speech from 'lucide-react-native/icons/speech';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_REASON_LENGTH } from '../../../domain/limits';
import { useDictation } from '../../hooks/chat/useDictation';
import { useVoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import type { VoiceIssue } from '../../hooks/chat/voiceIssue';
import { deleteRecording } from '../../services/chat/recordingFiles';
import { createThemedStyles } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import type { ReasonVoiceInputProps } from './ReasonVoiceInput.types';
import { RecordingBar } from './RecordingBar';
import { RecordingPreview } from './RecordingPreview';
import { VoiceIssueBanner } from './VoiceIssueBanner';

/** The "say" half of "Write or say": a recording to attach to the call, or dictation. */
export function ReasonVoiceInput({
  text,
  onChangeText,
  recording,
  onChangeRecording,
}: ReasonVoiceInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [issue, setIssue] = useState<VoiceIssue | null>(null);
  const recorder = useVoiceRecorder({ onRecorded: onChangeRecording, onIssueChange: setIssue });
  const { isListening, startDictation, stopDictation } = useDictation({
    text,
    maxLength: MAX_REASON_LENGTH,
    onChangeText,
    onIssueChange: setIssue,
  });

  return (
    <>
      {issue && <VoiceIssueBanner issue={issue} size="large" />}
      {recording ? (
        <View style={styles.row}>
          <RecordingPreview
            recording={recording}
            senderKind="patient"
            onDiscard={() => {
              deleteRecording(recording.uri);
              onChangeRecording(null);
            }}
          />
        </View>
      ) : (
        <Button
          size="large"
          variant="primaryTint"
          icon={Mic}
          label={t('chat.voice.record')}
          disabled={isListening}
          onPress={() => recorder.startRecording('locked')}
        />
      )}
      <Button
        size="large"
        variant={isListening ? 'emergencyTint' : 'outline'}
        icon={isListening ? Square : Speech}
        label={t(isListening ? 'chat.voice.stopDictation' : 'chat.voice.dictate')}
        onPress={isListening ? stopDictation : startDictation}
      />
      {/* The sheet covers Send, which would leave the screen and lose a running recording. */}
      <BottomSheet
        visible={recorder.mode !== null}
        title={t('chat.voice.recording')}
        onClose={recorder.finishRecording}
        footer={
          <Button
            size="large"
            icon={Square}
            label={t('chat.voice.stop')}
            onPress={recorder.finishRecording}
          />
        }
      >
        <View style={styles.row}>
          <RecordingBar recorder={recorder} />
        </View>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
