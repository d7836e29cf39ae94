import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { CallSteps } from '../../components/patient/CallSteps';
import { CallSummaryCard } from '../../components/patient/CallSummaryCard';
import { ChatButton } from '../../components/patient/ChatButton';
import { FeelWorseButton } from '../../components/patient/FeelWorseButton';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { RequestList } from '../../components/patient/RequestList';
import { StationPhoneButton, StationPhoneCard } from '../../components/patient/StationPhone';
import { useCallWarning } from '../../components/patient/useCallWarning';
import { useCancelConfirmation } from '../../hooks/patient/useCancelConfirmation';
import {
  hasUrgentRequest,
  listUnsentCalls,
  type ActiveCall,
} from '../../services/patient/roomState';
import { createThemedStyles } from '../../theme';
import type { RoomViewProps } from './useRoomFlow';

export function CallStatusView({ flow, chatNotice, call }: RoomViewProps & { call: ActiveCall }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmCancel = useCancelConfirmation(flow.session.cancelCall);
  const { state } = flow;
  const { room, liveCall } = state;
  const phone = liveCall?.stationPhone ?? room?.stationPhone ?? null;
  const warning = useCallWarning(state, call, phone !== null);
  const isNursePresent = call.status === 'with_patient';
  const recording = liveCall?.voiceSummary ?? null;

  const footer = (
    <>
      <FeelWorseButton
        availableAtMs={call.urgentAvailableAtMs}
        isSending={hasUrgentRequest(state)}
        onPress={flow.reportFeelingWorse}
      />
      <View style={styles.actions}>
        <ChatButton call={liveCall} onPress={() => flow.openPage('chat')} style={styles.action} />
        <Button
          size="large"
          variant="outline"
          icon={isNursePresent ? BellRing : undefined}
          label={t(isNursePresent ? 'patient.callAgain' : 'call.action.cancelled')}
          onPress={isNursePresent ? () => flow.openPage('landing') : confirmCancel}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout
      audience="patient"
      titleSize="small"
      title={liveCall?.roomLabel ?? room?.roomLabel ?? t('patient.landing.title')}
      subtitle={liveCall?.departmentName ?? room?.departmentName}
      onBack={flow.goBack}
      trailing={<LanguageButton onPress={() => flow.openPage('language')} />}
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
      {chatNotice}
      <CallSummaryCard call={call} />
      <CallSteps status={call.status} />
      {phone && !warning && <StationPhoneCard phone={phone} />}
      <Card>
        <RequestList status="sent" requests={[{ ...call, recording }, ...call.addedReasons]} />
        <RequestList status="unsent" requests={listUnsentCalls(state).map(({ draft }) => draft)} />
        {call.hasOtherCaller && <AppText tone="muted">{t('patient.status.joined')}</AppText>}
        {!isNursePresent && (
          <Button
            size="large"
            variant="outline"
            icon={Plus}
            label={t('patient.requests.add')}
            onPress={() => flow.openPage('reason')}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '33%' },
}));
