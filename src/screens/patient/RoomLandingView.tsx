import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Pill } from '../../components/common/Pill';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { CallButtons } from '../../components/patient/CallButtons';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { StationPhoneCard } from '../../components/patient/StationPhone';
import type { RoomViewProps } from './useRoomFlow';

/** The buttons work before the room has loaded. */
export function RoomLandingView({ flow, chatNotice }: RoomViewProps) {
  const { room, roomLookup, activeCall, lastCall } = flow.state;
  const { t } = useTranslation();

  function renderSubtitle() {
    if (roomLookup === 'unreachable') {
      return (
        <Pill size="large" tone="warning" icon={WifiOff} label={t('patient.landing.offline')} />
      );
    }
    if (!room) return t('patient.landing.findingRoom');
    return t('patient.landing.location', {
      department: room.departmentName,
      hospital: room.hospitalName,
    });
  }

  return (
    <ScreenLayout
      audience="patient"
      title={room?.roomLabel ?? t('patient.landing.title')}
      subtitle={renderSubtitle()}
      onBack={flow.goBack}
      trailing={<LanguageButton onPress={() => flow.openPage('language')} />}
    >
      <CallButtons onEmergency={flow.sendEmergency} onRegular={() => flow.openPage('reason')} />
      <StationPhoneCard phone={room?.stationPhone ?? null} />
      {chatNotice}
      {lastCall?.hasMessages && !activeCall && (
        <Button
          size="large"
          variant="primaryTint"
          icon={MessageSquareText}
          label={t('patient.lastChat')}
          onPress={() => flow.openPage('chat')}
        />
      )}
    </ScreenLayout>
  );
}
