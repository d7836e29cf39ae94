import BellRing from 'lucide-react-native/icons/bell-ring';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { CallSteps } from '../../components/patient/CallSteps';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { HeadlineCard } from '../../components/patient/HeadlineCard';
import { RequestList } from '../../components/patient/RequestList';
import { StationPhoneButton, StationPhoneCard } from '../../components/patient/StationPhone';
import { WarningCard } from '../../components/patient/WarningCard';
import { useCancelConfirmation } from '../../hooks/patient/useCancelConfirmation';
import { useServerTime } from '../../hooks/useServerTime';
import { formatElapsedTime } from '../../i18n/dateFormats';
import { getRequestAgeMs } from '../../services/patient/requestStamp';
import { listUnsentCalls, type CreateRequest } from '../../services/patient/roomState';
import { createThemedStyles, useAppTheme } from '../../theme';
import type { RoomViewProps } from './useRoomFlow';

function SendingTimer({ request }: { request: CreateRequest }) {
  const elapsedTime = useServerTime(() =>
    formatElapsedTime(new Date(0), new Date(getRequestAgeMs(request))),
  );
  return (
    <AppText tone="muted" tabular>
      {elapsedTime}
    </AppText>
  );
}

function SendingCard({ type }: { type: 'emergency' | 'regular' }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { tint, text } = colors[type === 'emergency' ? 'emergency' : 'primary'];
  const spinner = (
    <View style={[styles.spinner, { backgroundColor: tint }]}>
      <ActivityIndicator aria-hidden color={text} />
    </View>
  );
  return (
    <HeadlineCard icon={spinner} headline={t(`patient.unsent.${type}`)}>
      <AppText tone="muted">{t('patient.unsent.keepOpen')}</AppText>
    </HeadlineCard>
  );
}

export function UnsentCallView({ flow, request }: RoomViewProps & { request: CreateRequest }) {
  const { room, delivery } = flow.state;
  const { cancelCall, confirmExpiredCalls, discardExpiredCalls } = flow.session;
  const { t } = useTranslation();
  const confirmCancel = useCancelConfirmation(cancelCall);
  const phone = room?.stationPhone ?? null;
  const isExpired = delivery === 'expired';
  const steps = <CallSteps status={null} sendingTimer={<SendingTimer request={request} />} />;

  return (
    <ScreenLayout
      audience="patient"
      titleSize="small"
      title={room?.roomLabel ?? t('patient.landing.title')}
      subtitle={room?.departmentName}
      onBack={flow.goBack}
      footer={
        <>
          {request.draft.type === 'regular' && <EmergencyButton onPress={flow.sendEmergency} />}
          {isExpired && (
            <Button
              size="large"
              icon={BellRing}
              label={t('patient.expired.confirm')}
              onPress={confirmExpiredCalls}
            />
          )}
          <Button
            size="large"
            variant="outline"
            label={t(isExpired ? 'patient.expired.discard' : 'call.action.cancelled')}
            onPress={isExpired ? discardExpiredCalls : confirmCancel}
          />
        </>
      }
    >
      {delivery === 'normal' && (
        <>
          <SendingCard type={request.draft.type} />
          {steps}
          {phone && <StationPhoneCard phone={phone} />}
        </>
      )}
      {delivery === 'delayed' && (
        <>
          <WarningCard
            icon={WifiOff}
            title={t('patient.unsent.warning')}
            message={t(phone ? 'patient.unsent.adviceWithPhone' : 'patient.unsent.advice')}
          />
          <StationPhoneButton phone={phone} />
          {steps}
        </>
      )}
      {isExpired && (
        <>
          <WarningCard
            icon={ClockAlert}
            title={t('patient.expired.title')}
            message={t('patient.expired.message')}
          />
          <StationPhoneCard phone={phone} />
        </>
      )}
      <Card>
        <RequestList
          status="unsent"
          requests={listUnsentCalls(flow.state).map(({ draft }) => draft)}
        />
      </Card>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ sizes, radii }) => ({
  spinner: {
    width: sizes.circle.md,
    height: sizes.circle.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
