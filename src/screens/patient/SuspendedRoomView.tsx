import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { StationPhoneButton } from '../../components/patient/StationPhone';
import { WarningCard } from '../../components/patient/WarningCard';
import type { RoomViewProps } from './useRoomFlow';

export function SuspendedRoomView({ flow }: RoomViewProps) {
  const { t } = useTranslation();
  const { room } = flow.state;
  return (
    <ScreenLayout
      audience="patient"
      titleSize="small"
      title={room?.roomLabel ?? t('patient.landing.title')}
      subtitle={room?.departmentName}
      onBack={flow.goBack}
      trailing={<LanguageButton onPress={() => flow.openPage('language')} />}
      footer={
        <Button
          size="large"
          variant="outline"
          label={t('common.retry')}
          onPress={flow.session.refreshRoom}
        />
      }
    >
      <WarningCard
        icon={BellOff}
        title={t('patient.suspended.title')}
        message={t('patient.suspended.message')}
      />
      <StationPhoneButton phone={room?.stationPhone ?? null} />
    </ScreenLayout>
  );
}
