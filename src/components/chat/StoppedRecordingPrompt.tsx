import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';
import { READER_SIZES } from './chatAppearance';
import { RecordingPreview, type RecordingPreviewProps } from './RecordingPreview';
import { SendButton } from './SendButton';

interface StoppedRecordingPromptProps extends RecordingPreviewProps {
  onSend: () => void;
}

/** Offers to send or delete a recording that reached the time limit. */
export function StoppedRecordingPrompt({ onSend, ...previewProps }: StoppedRecordingPromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = READER_SIZES[previewProps.senderKind];
  return (
    <>
      <Banner tone="primary" size={control} message={t('chat.voice.timeLimit')} />
      <View style={styles.row}>
        <RecordingPreview {...previewProps} />
        <SendButton accessibilityLabel={t('chat.voice.send')} onPress={onSend} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
