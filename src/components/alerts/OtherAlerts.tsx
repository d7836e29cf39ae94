import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { getAlertLocation, getAlertSubject } from '../../services/alerts/alertText';
import { createThemedStyles, useIsCompactLayout } from '../../theme';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { PressableSurface } from '../common/PressableSurface';
import { getAlertIcon } from './alertIcons';
import { SilenceAllButton } from './SilenceAllButton';

/** The heading counts all of them; the rest appear as these are answered. */
const MAX_LISTED_ALERTS = 5;

interface OtherAlertsProps {
  alerts: RingingAlert[];
  onSelect: (alert: RingingAlert) => void;
}

export function OtherAlerts({ alerts, onSelect }: OtherAlertsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  return (
    <View style={styles.list}>
      <View style={[styles.details, styles.heading]}>
        <AppText variant="label" tone="onGradient">
          {t('alert.moreWaiting', { count: alerts.length })}
        </AppText>
        <SilenceAllButton variant="onGradientSecondary" />
      </View>
      {alerts.slice(0, MAX_LISTED_ALERTS).map((alert) => (
        <PressableSurface key={alert.requestId} style={styles.row} onPress={() => onSelect(alert)}>
          <IconRow icon={<IconCircle icon={getAlertIcon(alert)} tone="onGradient" size="sm" />}>
            <View style={styles.details}>
              <AppText
                variant="bodyStrong"
                tone="onGradient"
                style={!isCompactLayout && styles.titleBesideTimer}
              >
                {getAlertLocation(alert)}
              </AppText>
              <ElapsedTimer tone="onGradient" start={alert.startedAt} variant="label" />
            </View>
            <AppText variant="secondary" tone="onGradient">
              {getAlertSubject(t, alert)}
            </AppText>
            {alert.call && <CallWords card={alert.call} variant="secondary" tone="onGradient" />}
          </IconRow>
        </PressableSurface>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  list: { alignSelf: 'stretch', gap: spacing.sm },
  heading: { alignItems: 'center', rowGap: spacing.sm },
  row: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.gradientShade,
  },
  titleBesideTimer: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
