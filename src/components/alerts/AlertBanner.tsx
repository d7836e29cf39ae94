import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { useIncomingAlerts } from '../../hooks/useIncomingAlerts';
import {
  getActionLabels,
  getAlertLocation,
  getAlertSubject,
} from '../../services/alerts/alertText';
import { createThemedStyles, useAppTheme, useIsStackedLayout } from '../../theme';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientSurface } from '../common/GradientSurface';
import { PressableSurface } from '../common/PressableSurface';
import { useAnnouncement } from '../common/useAnnouncement';
import { SilenceAllButton } from './SilenceAllButton';
import { useTapGuard } from '../common/useTapGuard';

function BannerContent({ alert, otherCount }: { alert: RingingAlert; otherCount: number }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { setExpanded, decline } = useIncomingAlerts();
  const hasSilenceAll = otherCount > 0 && alert.type !== 'critical_all';
  const guardStyle = useTapGuard(hasSilenceAll ? '' : alert.requestId);
  const location = getAlertLocation(alert);
  const title = alert.kind === 'call' ? t('alert.isCalling', { room: location }) : location;
  const subject = getAlertSubject(t, alert);
  const liveRegionProps = useAnnouncement(`${title}\n${subject}`, 'alert');
  const isEmergency = alert.sound === 'emergency';
  const variant = isEmergency ? 'onGradient' : 'onPrimaryGradient';

  return (
    <GradientSurface
      gradient={isEmergency ? 'emergency' : 'primary'}
      style={styles.banner}
      testID="alert-banner"
    >
      <PressableSurface
        aria-label={`${title}, ${subject}`}
        style={styles.summary}
        onPress={() => setExpanded(true)}
      >
        {!isStacked && <BellRing color={colors.onGradient} size={sizes.icon.md} />}
        <View style={styles.text}>
          <View {...liveRegionProps}>
            <AppText variant="bodyStrong" tone="onGradient">
              {title}
            </AppText>
          </View>
          <AppText variant="secondary" tone="onGradient">
            {`${subject} · `}
            <ElapsedTimer start={alert.startedAt} variant="secondary" tone="onGradient" />
          </AppText>
          {/* In very large text the words would leave no room for the screen. */}
          {alert.call && !isStacked && (
            <CallWords card={alert.call} variant="secondary" tone="onGradient" numberOfLines={2} />
          )}
          {otherCount > 0 && (
            <AppText variant="label" tone="onGradient">
              {t('alert.moreWaiting', { count: otherCount })}
            </AppText>
          )}
        </View>
      </PressableSurface>
      <View style={[styles.action, guardStyle]}>
        {hasSilenceAll ? (
          <SilenceAllButton variant={variant} style={styles.button} />
        ) : (
          <Button
            variant={variant}
            label={getActionLabels(t, alert).decline}
            onPress={() => decline(alert)}
            style={styles.button}
          />
        )}
      </View>
    </GradientSurface>
  );
}

/** All that rings without taking the screen. A tap opens the full alert. */
export function AlertBanner() {
  const { alerts, fullScreenAlert } = useIncomingAlerts();
  const [alert] = alerts;
  if (!alert || fullScreenAlert) return null;
  return <BannerContent alert={alert} otherCount={alerts.length - 1} />;
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  // The action shares the row when it fits and otherwise wraps to a full-width row of its own.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: sizes.contentWidth.narrow / 3,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
  button: { borderRadius: radii.full },
}));
