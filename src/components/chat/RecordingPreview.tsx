import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SenderKind, VoiceRecording } from '../../../domain/model/message';
import { createThemedStyles } from '../../theme';
import { IconButton } from '../common/IconButton';
import { VoicePlayer } from './VoicePlayer';

export interface RecordingPreviewProps {
  recording: VoiceRecording;
  senderKind: SenderKind;
  onDiscard: () => void;
}

/** A finished recording that the user can play or delete before sending it. */
export function RecordingPreview({ recording, senderKind, onDiscard }: RecordingPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <VoicePlayer
        source={{ uri: recording.uri }}
        summary={recording}
        readerKind={senderKind}
        style={styles.player}
      />
      <IconButton
        icon={Trash}
        variant="emergencyText"
        accessibilityLabel={t('chat.voice.discard')}
        onPress={onDiscard}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: sizes.circle.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  player: { flex: 1, width: 'auto' },
}));
