import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useRecordGesture } from '../../hooks/chat/useRecordGesture';
import type { VoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { createThemedStyles, useAppTheme } from '../../theme';
import { useMirroredStyle } from '../common/useMirroredStyle';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Records while held. A tap or a screen reader's activation records hands-free, then sends. */
export function RecordButton({ recorder }: { recorder: VoiceRecorder }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const mirroredStyle = useMirroredStyle();
  const { mode } = recorder;
  const isLocked = mode === 'locked';
  const Icon = isLocked ? SendHorizontal : Mic;

  const handleTap = () =>
    isLocked ? recorder.finishRecording() : recorder.startRecording('locked');
  const gesture = useRecordGesture(recorder, handleTap);

  return (
    <View>
      {mode === 'held' && (
        <View aria-hidden style={styles.lockHint}>
          <Lock color={colors.text} size={sizes.icon.sm} />
          <ChevronUp color={colors.text} size={sizes.icon.sm} />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={t(isLocked ? 'chat.voice.send' : 'chat.voice.record')}
          accessibilityHint={mode === null ? t('chat.voice.recordHint') : undefined}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleTap}
          style={[styles.button, mode === 'held' && styles.held]}
        >
          <View style={mirroredStyle}>
            <Icon color={colors.primary.onFill} size={sizes.icon.md} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.patientTouchTarget,
    height: sizes.patientTouchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.primary.fill,
  },
  held: { transform: [{ scale: 1.15 }], boxShadow: shadows.raised },
  lockHint: {
    position: 'absolute',
    bottom: sizes.patientTouchTarget + spacing.lg,
    alignSelf: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
