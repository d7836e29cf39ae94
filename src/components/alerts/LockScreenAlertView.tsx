import BellRing from 'lucide-react-native/icons/bell-ring';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LockScreenAlert } from '../../services/lockScreen/lockScreenStore';
import { createThemedStyles, useAppTheme, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { GradientSurface } from '../common/GradientSurface';
import { PulsingIcon } from './PulsingIcon';

const ICON_HEIGHT_RATIO = 0.22;
/** With a longer label, the display size can break a word. */
const MAX_DISPLAY_LABEL_LENGTH = 6;

interface LockScreenAlertViewProps {
  alert: LockScreenAlert;
  onRespond: (action: 'accept' | 'decline') => Promise<void>;
  /** Returns to the lock screen. The alert rings on. */
  onClose: () => void;
}

/** Anyone can read this, so it takes only the notification's text and links to no screen. */
export function LockScreenAlertView({ alert, onRespond, onClose }: LockScreenAlertViewProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const iconDiameter = (useWindowDimensions().height * ICON_HEIGHT_RATIO) / useFontScale();
  const { content, labels, notice } = alert;
  const [location = '', remainder] = content.body.split('\n');
  const isEmergency = content.sound === 'emergency';
  const tone = isEmergency ? 'emergency' : 'primary';

  return (
    <GradientSurface
      gradient={tone}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Button
          variant="onGradientSecondary"
          icon={X}
          label={t('common.close')}
          style={styles.close}
          onPress={onClose}
        />
        <View role="alert" style={styles.summary}>
          <PulsingIcon
            icon={isEmergency ? Siren : BellRing}
            color={colors[tone].fill}
            diameter={iconDiameter}
          />
          <AppText variant="heading" tone="onGradient" align="center">
            {content.title}
          </AppText>
          <AppText
            role="heading"
            variant={location.length <= MAX_DISPLAY_LABEL_LENGTH ? 'display' : 'hero'}
            tone="onGradient"
            align="center"
          >
            {location}
          </AppText>
          {remainder !== undefined && (
            <AppText variant="bodyStrong" tone="onGradient" align="center">
              {remainder}
            </AppText>
          )}
        </View>
        {notice && <Banner tone="warning" title={notice.title} message={notice.body} />}
      </ScrollView>
      {/* The key ends a press that began on another request's button. */}
      <View key={content.link.id} style={styles.footer}>
        <AppText variant="secondaryStrong" tone="onGradient" align="center">
          {t('alert.lockScreenHint')}
        </AppText>
        <Button
          requiresHold
          size="hero"
          variant={isEmergency ? 'onGradient' : 'onPrimaryGradient'}
          label={labels.accept}
          onPress={() => onRespond('accept')}
        />
        <Button
          requiresHold
          size="hero"
          variant="onGradientSecondary"
          label={labels.decline}
          onPress={() => onRespond('decline')}
        />
      </View>
    </GradientSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => {
  const column = {
    width: '100%',
    maxWidth: sizes.contentWidth.narrow,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  } as const;
  return {
    screen: { flex: 1 },
    content: { ...column, flexGrow: 1, paddingBottom: spacing.sm },
    close: { alignSelf: 'flex-end' },
    summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    footer: { ...column, paddingTop: spacing.sm },
  };
});
