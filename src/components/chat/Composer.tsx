import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Speech from 'lucide-react-native/icons/speech';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../../domain/chat/limits';
import type { VoiceRecording } from '../../../domain/model/message';
import { useDictation } from '../../hooks/chat/useDictation';
import { useVoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import type { VoiceIssue } from '../../hooks/chat/voiceIssue';
import { deleteRecording } from '../../services/chat/recordingFiles';
import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { READER_SIZES } from './chatAppearance';
import type { ComposerProps } from './Composer.types';
import { MessageInput } from './MessageInput';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { RecordingPreview } from './RecordingPreview';
import { VoiceIssueBanner } from './VoiceIssueBanner';

function SendButton(props: { label: string; disabled?: boolean; onPress: () => void }) {
  return (
    <IconButton
      icon={SendHorizontal}
      directional
      variant="primary"
      size="large"
      accessibilityLabel={props.label}
      disabled={props.disabled}
      onPress={props.onPress}
    />
  );
}

export function Composer({
  senderKind,
  text,
  onChangeText,
  onSendText,
  onSendRecording,
  quickReplies,
}: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = READER_SIZES[senderKind];
  const [issue, setIssue] = useState<VoiceIssue | null>(null);
  // A recording that ran into the limit may be a forgotten one, so it is never sent unasked.
  const [stoppedRecording, setStoppedRecording] = useState<VoiceRecording | null>(null);

  const recorder = useVoiceRecorder({
    onRecorded: (recording, cause) =>
      cause === 'time_limit' ? setStoppedRecording(recording) : onSendRecording(recording),
    onIssueChange: setIssue,
  });
  const dictation = useDictation({
    text,
    maxLength: MAX_MESSAGE_LENGTH,
    onChangeText,
    onIssueChange: setIssue,
  });

  if (stoppedRecording) {
    return (
      <>
        <Banner tone="primary" size={control} message={t('chat.voice.timeLimit')} />
        <View style={styles.row}>
          <RecordingPreview
            recording={stoppedRecording}
            senderKind={senderKind}
            onDiscard={() => {
              deleteRecording(stoppedRecording.uri);
              setStoppedRecording(null);
            }}
          />
          <SendButton
            label={t('chat.voice.send')}
            onPress={() => {
              onSendRecording(stoppedRecording);
              setStoppedRecording(null);
            }}
          />
        </View>
      </>
    );
  }

  const { isListening } = dictation;
  const isRecording = recorder.mode !== null;
  return (
    <>
      {issue && <VoiceIssueBanner issue={issue} size={control} />}
      {/* Hidden rather than removed, so that the list does not move under the lock hint. */}
      <View aria-hidden={isRecording} style={isRecording && styles.hidden}>
        {quickReplies}
      </View>
      <View style={styles.row}>
        {!isRecording ? (
          <MessageInput
            value={text}
            editable={!isListening}
            placeholder={t(isListening ? 'chat.voice.listening' : 'chat.inputLabel')}
            onChangeText={(nextText) => {
              setIssue(null);
              onChangeText(nextText);
            }}
            trailing={
              <IconButton
                icon={isListening ? Square : Speech}
                variant={isListening ? 'emergencyTint' : 'text'}
                accessibilityLabel={t(`chat.voice.${isListening ? 'stopDictation' : 'dictate'}`)}
                onPress={isListening ? dictation.stopDictation : dictation.startDictation}
                style={styles.dictationButton}
              />
            }
          />
        ) : (
          <RecordingBar recorder={recorder} />
        )}
        {text.trim() === '' && !isListening ? (
          <RecordButton recorder={recorder} />
        ) : (
          <SendButton label={t('chat.send')} disabled={isListening} onPress={onSendText} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
  dictationButton: { marginEnd: spacing.xs },
}));
