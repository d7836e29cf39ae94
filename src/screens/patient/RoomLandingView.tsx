import BellRing from 'lucide-react-native/icons/bell-ring';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { RoomSummary } from '../../../domain/requests/calls';
import { Pill } from '../../components/common/Pill';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { CallButton } from '../../components/patient/CallButton';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { StationPhoneCard } from '../../components/patient/StationPhone';

interface RoomLandingViewProps {
  /** Null while it loads. The buttons work without it. */
  room: RoomSummary | null;
  isUnreachable: boolean;
  onEmergency: () => void;
  onRegularCall: () => void;
  onChooseLanguage: () => void;
  onExit?: () => void;
}

export function RoomLandingView({
  room,
  isUnreachable,
  onEmergency,
  onRegularCall,
  onChooseLanguage,
  onExit,
}: RoomLandingViewProps) {
  const { t } = useTranslation();

  function renderSubtitle() {
    if (isUnreachable) {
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
      maxWidth="narrow"
      title={room?.roomLabel ?? t('patient.landing.title')}
      subtitle={renderSubtitle()}
      onBack={onExit}
      trailing={<LanguageButton onPress={onChooseLanguage} />}
    >
      <CallButton
        gradient="emergency"
        icon={Siren}
        title={t('patient.landing.emergency')}
        description={t('patient.landing.emergencyHint')}
        onPress={onEmergency}
      />
      <CallButton
        gradient="primary"
        icon={BellRing}
        title={t('patient.landing.regular')}
        description={t('patient.landing.regularHint')}
        onPress={onRegularCall}
      />
      <StationPhoneCard phone={room?.stationPhone ?? null} />
    </ScreenLayout>
  );
}
