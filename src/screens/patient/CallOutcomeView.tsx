import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Call } from '../../../domain/model/call';
import type { RoomSummary } from '../../../domain/requests/calls';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { ChatButton } from '../../components/patient/ChatButton';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { StationPhoneButton } from '../../components/patient/StationPhone';
import { WarningCard } from '../../components/patient/WarningCard';
import type { CallOutcome } from '../../services/patient/roomState';
import { createThemedStyles } from '../../theme';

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

interface CallOutcomeViewProps {
  room: RoomSummary | null;
  /** `cancelling` lasts until the server confirms the cancellation. */
  outcome: CallOutcome | 'cancelling';
  closedCall: Call | null;
  onOpenChat: () => void;
  onDismiss: () => void;
  onEmergency: () => void;
}

export function CallOutcomeView({
  room,
  outcome,
  closedCall,
  onOpenChat,
  onDismiss,
  onEmergency,
}: CallOutcomeViewProps) {
  const { t } = useTranslation();
  const isRefused = outcome === 'limited' || outcome === 'failed';
  const hasMessages =
    closedCall !== null && closedCall.staffMessageCount + closedCall.patientMessageCount > 0;
  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      titleSize="small"
      title={room?.roomLabel}
      subtitle={room?.departmentName}
      footer={
        <>
          {hasMessages && <ChatButton call={closedCall} onPress={onOpenChat} />}
          {isRefused ? (
            <Button size="large" variant="outline" label={t('common.back')} onPress={onDismiss} />
          ) : (
            <Button
              size="large"
              icon={BellRing}
              label={t('patient.callAgain')}
              onPress={onDismiss}
            />
          )}
          <EmergencyButton onPress={onEmergency} />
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
        <ClosedCallSummary outcome={outcome} />
      )}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(() => ({ summary: { flexGrow: 1 } }));
