import Keyboard from 'lucide-react-native/icons/keyboard';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { WarningCard } from '../../components/patient/WarningCard';
import type { RoomViewProps } from './useRoomFlow';

export function RoomNotFoundView({
  flow,
  onEnterCode,
}: RoomViewProps & { onEnterCode: () => void }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      title={t('patient.landing.title')}
      onBack={flow.goBack}
      trailing={<LanguageButton onPress={() => flow.openPage('language')} />}
      footer={
        <Button size="large" icon={Keyboard} label={t('patient.code.type')} onPress={onEnterCode} />
      }
    >
      <WarningCard
        icon={SearchX}
        title={t('patient.notFound')}
        message={t('patient.notFoundHint')}
      />
    </ScreenLayout>
  );
}
