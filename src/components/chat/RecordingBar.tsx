import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { createThemedStyles, useAppTheme, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useMirroredStyle } from '../common/useMirroredStyle';
import { formatVoiceTime } from './formatVoiceTime';
import { Waveform } from './Waveform';

const METER_BAR_COUNTS = { phone: 24, tablet: 56, desktop: 56 };
/** Keeps the time and the cancel hint side by side in a window of 320 dp. */
const MAX_FONT_SCALE = 1.3;

export function RecordingBar({ recorder }: { recorder: VoiceRecorder }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const mirroredStyle = useMirroredStyle();
  const { mode, progress } = recorder;
  const barCount = METER_BAR_COUNTS[useLayoutSize()];
  const meterLevels = Array.from(
    { length: barCount },
    (_, index) => progress.levels[progress.levels.length - barCount + index] ?? 0,
  );

  return (
    <View style={styles.bar}>
      <View accessible role="img" aria-label={t('chat.voice.recording')} style={styles.dot} />
      <AppText
        variant="bodyStrong"
        tabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {formatVoiceTime(progress.durationMs)}
      </AppText>
      {mode === 'held' ? (
        <View style={styles.hint}>
          <View style={mirroredStyle}>
            <ChevronLeft color={colors.muted} size={sizes.icon.xs} />
          </View>
          <AppText
            variant="secondaryStrong"
            tone="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.hintText}
          >
            {t('chat.voice.slideToCancel')}
          </AppText>
        </View>
      ) : (
        <>
          <Waveform levels={meterLevels} color={colors.emergency.text} />
          <IconButton
            icon={Trash}
            variant="emergencyText"
            accessibilityLabel={t('chat.voice.discard')}
            onPress={recorder.cancelRecording}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.patientTouchTarget,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: sizes.patientTouchTarget / 2,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.emergency.fill,
  },
  time: { flexShrink: 0 },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingEnd: spacing.md,
  },
  hintText: { flexShrink: 1 },
}));
