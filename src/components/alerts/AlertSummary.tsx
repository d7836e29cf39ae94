import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { findHandOverSender } from '../../../domain/calls/handOver';
import { isCallEscalated } from '../../../domain/calls/status';
import { listCallNotes, listReasonLabels } from '../../i18n/callLabels';
import { getAlertLocation, getAlertTitle } from '../../services/alerts/alertText';
import { createThemedStyles } from '../../theme';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { useAnnouncement } from '../common/useAnnouncement';

/** With a longer label, the display size can break a word in large text. */
const MAX_DISPLAY_LABEL_LENGTHS = { narrowWindow: 6, otherWindow: 10 };
const NARROW_WINDOW_WIDTH = 360;

function getReasonText(t: TFunction, { call }: RingingAlert): string | null {
  return listReasonLabels(t, call?.calls ?? []).join(' · ') || null;
}

function listNotes(t: TFunction, { kind, call }: RingingAlert): string[] {
  if (!call) return [];
  const sender = kind === 'hand_over' ? findHandOverSender(call) : null;
  const senderNotes = sender ? [t('alert.handedOverBy', { name: sender.displayName })] : [];
  return [...senderNotes, ...listCallNotes(t, call)];
}

export function AlertSummary({ alert }: { alert: RingingAlert }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = getAlertTitle(t, alert);
  const location = getAlertLocation(alert);
  const { width } = useWindowDimensions();
  const fitsDisplaySize =
    location.length <=
    MAX_DISPLAY_LABEL_LENGTHS[width < NARROW_WINDOW_WIDTH ? 'narrowWindow' : 'otherWindow'];
  const reason = getReasonText(t, alert);
  const departmentName = alert.call?.departmentName;
  const liveRegionProps = useAnnouncement(`${title}\n${location}`, 'alert');

  return (
    <View style={styles.summary}>
      <View style={styles.text} {...liveRegionProps}>
        <AppText variant="heading" tone="onGradient" align="center">
          {title}
        </AppText>
        <AppText
          role="heading"
          variant={fitsDisplaySize ? 'display' : 'hero'}
          tone="onGradient"
          align="center"
        >
          {location}
        </AppText>
        {reason !== null && (
          <AppText variant="heading" tone="onGradient" align="center">
            {reason}
          </AppText>
        )}
        {alert.call && (
          <CallWords
            card={alert.call}
            variant="subheading"
            tone="onGradient"
            align="center"
            numberOfLines={4}
          />
        )}
        {departmentName !== undefined && departmentName !== location && (
          <AppText tone="onGradient" align="center">
            {departmentName}
          </AppText>
        )}
      </View>
      <View style={styles.status}>
        <ElapsedTimer tone="onGradient" start={alert.startedAt} variant="title" />
        {alert.call && isCallEscalated(alert.call) && (
          <Pill tone="onGradient" size="large" label={t('call.escalated')} />
        )}
        {listNotes(t, alert).map((note) => (
          <Pill key={note} tone="onGradient" size="large" label={note} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignSelf: 'stretch', gap: spacing.lg },
  text: { gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
}));
