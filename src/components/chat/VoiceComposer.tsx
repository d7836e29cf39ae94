import CircleStop from 'lucide-react-native/icons/circle-stop';
import Speech from 'lucide-react-native/icons/speech';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceInput } from '../../hooks/chat/useVoiceInput';
import { createThemedStyles } from '../../theme';
import { IconButton } from '../common/IconButton';
import { BannerScroller } from './BannerScroller';
import { READER_SIZES } from './chatAppearance';
import type { ComposerProps } from './Composer.types';
import { MessageInput } from './MessageInput';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { SendButton } from './SendButton';
import { VoiceIssueBanner } from './VoiceIssueBanner';

interface VoiceComposerProps extends Omit<ComposerProps, 'onSendRecording'> {
  voiceInput: VoiceInput;
}

/** The text box with its dictation and record buttons. */
export function VoiceComposer({
  senderKind,
  text,
  onChangeText,
  onSendText,
  quickReplies,
  voiceInput: { recorder, dictation, issue, clearIssue },
}: VoiceComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isListening } = dictation;
  const isRecording = recorder.mode !== null;
  return (
    <>
      {issue && (
        <BannerScroller>
          <VoiceIssueBanner issue={issue} size={READER_SIZES[senderKind].control} />
        </BannerScroller>
      )}
      {/* Hidden rather than removed, so that the list does not move under the lock hint. */}
      <View style={recorder.mode === 'held' && styles.hidden}>{quickReplies}</View>
      <View style={styles.row}>
        {isRecording ? (
          <RecordingBar recorder={recorder} />
        ) : (
          <MessageInput
            value={text}
            editable={!isListening}
            placeholder={t(isListening ? 'chat.voice.listening' : 'chat.inputLabel')}
            onChangeText={(nextText) => {
              clearIssue();
              onChangeText(nextText);
            }}
            trailing={
              <IconButton
                icon={isListening ? CircleStop : Speech}
                variant={isListening ? 'emergencyTint' : 'text'}
                accessibilityLabel={t(`chat.voice.${isListening ? 'stopDictation' : 'dictate'}`)}
                onPress={isListening ? dictation.stopDictation : dictation.startDictation}
                style={styles.dictationButton}
              />
            }
          />
        )}
        {text.trim() === '' && !isListening ? (
          <RecordButton recorder={recorder} />
        ) : (
          <SendButton
            accessibilityLabel={t('chat.send')}
            disabled={isListening}
            onPress={onSendText}
          />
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
