import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import Speech from 'lucide-react-native/icons/speech';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceRecording } from '../../../domain/model/message';
import type { VoiceInput } from '../../hooks/chat/useVoiceInput';
import { createThemedStyles } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { RecordingBar } from './RecordingBar';
import { RecordingPreview } from './RecordingPreview';
import { VoiceIssueBanner } from './VoiceIssueBanner';

interface ReasonVoiceControlsProps {
  voiceInput: VoiceInput;
  recording: VoiceRecording | null;
  onDiscard: () => void;
}

export function ReasonVoiceControls({
  voiceInput,
  recording,
  onDiscard,
}: ReasonVoiceControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder, dictation, issue } = voiceInput;
  const { isListening, startDictation, stopDictation } = dictation;

  return (
    <>
      {issue && <VoiceIssueBanner issue={issue} size="large" />}
      {recording ? (
        <View style={styles.row}>
          <RecordingPreview recording={recording} senderKind="patient" onDiscard={onDiscard} />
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
        icon={isListening ? CircleStop : Speech}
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
            icon={CircleStop}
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
