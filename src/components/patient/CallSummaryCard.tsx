import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCallUrgent } from '../../../domain/calls/status';
import { useServerTime } from '../../hooks/useServerTime';
import { formatElapsedTime } from '../../i18n/dateFormats';
import type { ActiveCall } from '../../services/patient/roomState';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/IconCircle';
import { HeadlineCard } from './HeadlineCard';

function getHeadlineKey({ status, isReassigning, isUrgentPending }: ActiveCall) {
  // The nurse who had the call may accept its urgent alert too.
  if (isReassigning && !isUrgentPending) return 'reassigning';
  return status === 'resolved' || status === 'cancelled' ? 'received' : status;
}

function CallTimer({ createdAtMs }: { createdAtMs: number }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const elapsedTime = useServerTime((now) => formatElapsedTime(new Date(createdAtMs), now));
  // The time comes first in English and last in Turkish, Hindi and Chinese.
  const [prefix, suffix] = t('patient.status.sinceCall', { time: elapsedTime }).split(elapsedTime);
  return (
    <View accessible role="timer" style={styles.timer}>
      <Clock color={colors.muted} size={sizes.icon.sm} style={styles.timerIcon} />
      <AppText tone="muted" style={styles.timerText}>
        {prefix}
        <AppText variant="bodyStrong" tone="muted" tabular>
          {elapsedTime}
        </AppText>
        {suffix}
      </AppText>
    </View>
  );
}

export function CallSummaryCard({ call }: { call: ActiveCall }) {
  const { t } = useTranslation();
  const headline = t(`patient.status.${getHeadlineKey(call)}`, { name: call.nurseName });
  const isUrgent = isCallUrgent(call);
  const icon = call.nurseName ? (
    <Avatar name={call.nurseName} size="md" filled />
  ) : (
    <IconCircle
      icon={isUrgent ? Siren : BellRing}
      tone={isUrgent ? 'emergency' : 'primary'}
      filled
    />
  );

  return (
    <HeadlineCard icon={icon} headline={headline}>
      <CallTimer createdAtMs={call.createdAtMs} />
    </HeadlineCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  timerIcon: { flexShrink: 0 },
  timerText: { flexShrink: 1 },
}));
