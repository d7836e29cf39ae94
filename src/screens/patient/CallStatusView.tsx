import BellRing from 'lucide-react-native/icons/bell-ring';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { CallSteps } from '../../components/patient/CallSteps';
import { CallSummaryCard } from '../../components/patient/CallSummaryCard';
import { ChatButton } from '../../components/patient/ChatButton';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { FeelWorseButton } from '../../components/patient/FeelWorseButton';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { StationPhoneButton, StationPhoneCard } from '../../components/patient/StationPhone';
import { useCallWarning } from '../../components/patient/useCallWarning';
import { useCancelConfirmation } from '../../hooks/patient/useCancelConfirmation';
import { hasRequest, type ActiveCall, type RoomState } from '../../services/patient/roomState';
import { createThemedStyles } from '../../theme';

interface CallStatusViewProps {
  state: RoomState;
  call: ActiveCall;
  onFeelWorse: () => void;
  onEmergency: () => void;
  onCancel: () => void;
  onCallAgain: () => void;
  onOpenChat: () => void;
  onChooseLanguage: () => void;
  onExit?: () => void;
}

export function CallStatusView({
  state,
  call,
  onFeelWorse,
  onEmergency,
  onCancel,
  onCallAgain,
  onOpenChat,
  onChooseLanguage,
  onExit,
}: CallStatusViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmCancel = useCancelConfirmation(onCancel);
  const { room, liveCall } = state;
  const phone = liveCall?.stationPhone ?? room?.stationPhone ?? null;
  const warning = useCallWarning(state, call, phone !== null);
  const isNursePresent = call.status === 'with_patient';
  const isSendingUrgent = hasRequest(state, 'urgent', 'create');

  const footer = (
    <>
      <FeelWorseButton
        availableAtMs={call.urgentAvailableAtMs}
        isSending={isSendingUrgent}
        onPress={onFeelWorse}
      />
      <View style={styles.actions}>
        <ChatButton call={liveCall} onPress={onOpenChat} style={styles.action} />
        <Button
          size="large"
          variant="outline"
          icon={isNursePresent ? BellRing : undefined}
          label={t(isNursePresent ? 'patient.callAgain' : 'call.action.cancelled')}
          onPress={isNursePresent ? onCallAgain : confirmCancel}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      titleSize="small"
      title={liveCall?.roomLabel ?? room?.roomLabel ?? t('patient.landing.title')}
      subtitle={liveCall?.departmentName ?? room?.departmentName}
      onBack={onExit}
      trailing={<LanguageButton onPress={onChooseLanguage} />}
      footer={footer}
    >
      {warning && (
        <>
          <Banner filled size="large" tone="warning" {...warning} />
          <StationPhoneButton phone={phone} />
        </>
      )}
      {!warning && call.isUrgentPending && (
        <Banner size="large" tone="emergency" icon={Siren} message={t('patient.worse.pending')} />
      )}
      <CallSummaryCard call={call} />
      <CallSteps status={call.status} />
      {phone && !warning && <StationPhoneCard phone={phone} />}
      {call.type === 'regular' && !isNursePresent && !isSendingUrgent && (
        <EmergencyButton variant="emergencyText" onPress={onEmergency} />
      )}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '33%' },
}));
