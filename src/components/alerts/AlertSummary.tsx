import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { findHandOverSender } from '../../../domain/calls/handOver';
import { isCallEscalated } from '../../../domain/calls/status';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { listCallNotes, listReasonLabels } from '../../i18n/callLabels';
import { getAlertLocation, getAlertTitle, getTypeName } from '../../services/alerts/alertText';
import { createThemedStyles } from '../../theme';
import { CallWords } from '../calls/CallWords';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { AlertHeading } from './AlertHeading';

function getReasonText(t: TFunction, { call }: RingingAlert): string | null {
  return listReasonLabels(t, call?.calls ?? []).join(' · ') || null;
}

/** A hand-over's title names its sender. */
function getHeadingTitle(t: TFunction, alert: RingingAlert): string {
  const sender = alert.kind === 'hand_over' && alert.call && findHandOverSender(alert.call);
  if (!sender) return getAlertTitle(t, alert);
  const title = t('alert.handedOverBy', { name: sender.displayName });
  return alert.type === 'regular' ? title : `${getTypeName(t, alert.type)} · ${title}`;
}

export function AlertSummary({ alert }: { alert: RingingAlert }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const location = getAlertLocation(alert);
  const reason = getReasonText(t, alert);
  const notes = alert.call ? listCallNotes(t, alert.call) : [];
  const departmentName = useCallDepartmentName(alert.call);

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AlertHeading title={getHeadingTitle(t, alert)} location={location} />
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
        {departmentName !== null && departmentName !== location && (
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
        {notes.map((note) => (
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
