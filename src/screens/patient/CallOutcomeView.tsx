import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { ChatButton } from '../../components/patient/ChatButton';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { StationPhoneButton } from '../../components/patient/StationPhone';
import { WarningCard } from '../../components/patient/WarningCard';
import { hasRequest, type CallOutcome } from '../../services/patient/roomState';
import { createThemedStyles } from '../../theme';
import type { RoomViewProps } from './useRoomFlow';

const CLOSED_APPEARANCES = {
  resolved: { icon: CircleCheck, tone: 'success' },
  cancelling: { icon: Hourglass, tone: 'warning' },
  cancelled: { icon: BellOff, tone: 'neutral' },
  cancelled_by_staff: { icon: BellOff, tone: 'warning' },
} as const;

function ClosedCallSummary({ outcome }: { outcome: keyof typeof CLOSED_APPEARANCES }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`patient.outcome.${outcome}.title`);
  const liveRegionProps = useAnnouncement(title);
  return (
    <View style={styles.summary} {...liveRegionProps}>
      <EmptyState
        {...CLOSED_APPEARANCES[outcome]}
        title={title}
        message={t(`patient.outcome.${outcome}.message`)}
      />
    </View>
  );
}

export function CallOutcomeView({ flow, outcome }: RoomViewProps & { outcome: CallOutcome }) {
  const { t } = useTranslation();
  const { room, closedCall } = flow.state;
  const isCancelling = outcome === 'cancelled' && hasRequest(flow.state, 'cancel', 'withdraw');
  const isRefused = outcome === 'limited' || outcome === 'failed';
  const hasMessages =
    closedCall !== null && closedCall.staffMessageCount + closedCall.patientMessageCount > 0;
  return (
    <ScreenLayout
      audience="patient"
      titleSize="small"
      title={room?.roomLabel}
      subtitle={room?.departmentName}
      footer={
        <>
          {hasMessages && <ChatButton call={closedCall} onPress={() => flow.openPage('chat')} />}
          {isRefused ? (
            <Button
              size="large"
              variant="outline"
              label={t('common.back')}
              onPress={flow.dismissOutcome}
            />
          ) : (
            <Button
              size="large"
              icon={BellRing}
              label={t('patient.callAgain')}
              onPress={flow.dismissOutcome}
            />
          )}
          <EmergencyButton onPress={flow.sendEmergency} />
        </>
      }
    >
      {isRefused ? (
        <>
          <WarningCard
            icon={Megaphone}
            title={t(`patient.outcome.${outcome}.title`)}
            message={t(`patient.outcome.${outcome}.message`)}
          />
          <StationPhoneButton phone={room?.stationPhone ?? null} />
        </>
      ) : (
        <ClosedCallSummary outcome={isCancelling ? 'cancelling' : outcome} />
      )}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(() => ({ summary: { flexGrow: 1 } }));
