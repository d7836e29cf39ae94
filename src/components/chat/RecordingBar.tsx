import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useMirroredStyle } from '../common/useMirroredStyle';
import { formatVoiceTime } from './formatVoiceTime';
import { Waveform } from './Waveform';

/** While the finger is down, the cancel hint takes part of the meter's width. */
const METER_BAR_COUNTS = { held: 6, locked: 20 };

export function RecordingBar({ recorder }: { recorder: VoiceRecorder }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const mirroredStyle = useMirroredStyle();
  const { mode, progress } = recorder;
  const barCount = METER_BAR_COUNTS[mode ?? 'locked'];
  const meterLevels = Array.from(
    { length: barCount },
    (_, index) => progress.levels[progress.levels.length - barCount + index] ?? 0,
  );

  return (
    <View style={styles.bar}>
      <View accessible role="img" aria-label={t('chat.voice.recording')} style={styles.dot} />
      <AppText variant="bodyStrong" tabular>
        {formatVoiceTime(progress.durationMs)}
      </AppText>
      <Waveform levels={meterLevels} color={colors.emergency.text} />
      {mode === 'held' ? (
        <View style={styles.hint}>
          <View style={mirroredStyle}>
            <ChevronLeft color={colors.muted} size={sizes.icon.xs} />
          </View>
          <AppText variant="secondaryStrong" tone="muted" style={styles.hintText}>
            {t('chat.voice.slideToCancel')}
          </AppText>
        </View>
      ) : (
        <IconButton
          icon={Trash}
          variant="emergencyText"
          accessibilityLabel={t('chat.voice.discard')}
          onPress={recorder.cancelRecording}
        />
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
  hint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  hintText: { flexShrink: 1 },
}));
