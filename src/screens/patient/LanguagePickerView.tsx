import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { LanguageGrid } from '../../components/patient/LanguageGrid';
import type { RoomViewProps } from './useRoomFlow';

export function LanguagePickerView({ flow }: RoomViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      title={t('common.language')}
      onBack={flow.goBack}
      footer={
        flow.state.roomLookup !== 'not_found' && <EmergencyButton onPress={flow.sendEmergency} />
      }
    >
      <LanguageGrid onChosen={() => flow.openPage('home')} />
    </ScreenLayout>
  );
}
