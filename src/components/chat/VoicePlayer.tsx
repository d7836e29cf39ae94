import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SenderKind, VoiceSummary } from '../../../domain/model/message';
import { useVoicePlayback } from '../../hooks/chat/useVoicePlayback';
import type { VoiceSource } from '../../services/chat/voicePlayback';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { getBubbleColors, READER_SIZES, type BubbleVariant } from './chatAppearance';
import { formatVoiceTime } from './formatVoiceTime';
import { Waveform } from './Waveform';

interface VoicePlayerProps {
  source: VoiceSource;
  summary: VoiceSummary;
  readerKind: SenderKind;
  variant?: BubbleVariant;
  style?: StyleProp<ViewStyle>;
}

export function VoicePlayer({
  source,
  summary: { durationMs, levels },
  readerKind,
  variant = 'incoming',
  style,
}: VoicePlayerProps) {
  const { t } = useTranslation();
  const colors = getBubbleColors(useAppTheme(), variant);
  const styles = useStyles();
  const { status, positionMs, togglePlayback } = useVoicePlayback(source);
  const { note, control } = READER_SIZES[readerKind];
  const isActive = status === 'playing' || status === 'loading';
  const hasStarted = status === 'playing' || status === 'paused';
  const duration = formatVoiceTime(Math.max(durationMs, 1000));

  return (
    <View style={[styles.player, style]}>
      <View style={styles.row}>
        <IconButton
          icon={isActive ? Pause : Play}
          size={control}
          variant={variant === 'own' ? 'onPrimaryGradient' : 'primary'}
          accessibilityLabel={isActive ? t('chat.voice.pause') : t('chat.voice.play', { duration })}
          onPress={togglePlayback}
        />
        <Waveform
          levels={levels}
          color={colors.accent}
          progress={hasStarted ? positionMs / durationMs : 1}
        />
        {status === 'loading' ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        ) : (
          <AppText variant={note} color={colors.muted} tabular>
            {hasStarted ? formatVoiceTime(positionMs) : duration}
          </AppText>
        )}
      </View>
      {status === 'failed' && (
        <AppText role="alert" variant={note} color={colors.text}>
          {t('chat.voice.playFailed')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  player: { gap: spacing.xs, width: sizes.contentWidth.narrow / 2, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
