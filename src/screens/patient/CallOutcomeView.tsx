import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { ChatButton } from '../../components/patient/ChatButton';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { RequestList } from '../../components/patient/RequestList';
import { StationPhoneButton } from '../../components/patient/StationPhone';
import { WarningCard } from '../../components/patient/WarningCard';
import {
  EMERGENCY_DRAFT,
  hasRequest,
  isRefusal,
  type CallOutcome,
} from '../../services/patient/roomState';
import { createThemedStyles } from '../../theme';
import type { RoomViewProps } from './useRoomFlow';

const CLOSED_APPEARANCES = {
  resolved: { icon: CircleCheck, tone: 'success' },
  cancelling: { icon: Hourglass, tone: 'warning' },
  cancelled: { icon: BellOff, tone: 'neutral' },
  auto_closed: { icon: BellOff, tone: 'warning' },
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

export function CallOutcomeView({
  flow,
  chatNotice,
  outcome,
}: RoomViewProps & { outcome: CallOutcome }) {
  const { t } = useTranslation();
  const { room, activeCall, lastCall, closedCall, refusedDrafts } = flow.state;
  const isCancelling = outcome === 'cancelled' && hasRequest(flow.state, 'cancel', 'withdraw');
  const isRefused = isRefusal(outcome);

  /** What was refused is on screen, so it goes with the emergency. */
  function sendEmergency() {
    const drafts = refusedDrafts.length > 0 ? refusedDrafts : [EMERGENCY_DRAFT];
    for (const draft of drafts) flow.sendCall({ ...draft, type: 'emergency' });
  }

  return (
    <ScreenLayout
      audience="patient"
      titleSize="small"
      title={room?.roomLabel}
      subtitle={room?.departmentName}
      footer={
        <>
          {!isRefused && lastCall?.hasMessages && (
            <ChatButton
              call={closedCall?.id === lastCall.callId ? closedCall : null}
              onPress={() => flow.openPage('chat')}
            />
          )}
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
          <EmergencyButton onPress={sendEmergency} />
        </>
      }
    >
      {chatNotice}
      {isRefused ? (
        <>
          <WarningCard
            icon={Megaphone}
            title={t(`patient.outcome.${outcome}.title`)}
            message={t(`patient.outcome.${outcome}.message`)}
          />
          <StationPhoneButton phone={room?.stationPhone ?? null} />
          <Card>
            <RequestList status="refused" requests={refusedDrafts} />
          </Card>
          {activeCall && (
            <Banner size="large" tone="primary" message={t('patient.outcome.stillOpen')} />
          )}
        </>
      ) : (
        <ClosedCallSummary outcome={isCancelling ? 'cancelling' : outcome} />
      )}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(() => ({ summary: { flexGrow: 1 } }));
