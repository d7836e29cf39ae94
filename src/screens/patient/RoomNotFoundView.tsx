import Keyboard from 'lucide-react-native/icons/keyboard';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { WarningCard } from '../../components/patient/WarningCard';

interface RoomNotFoundViewProps {
  onEnterCode: () => void;
  onChooseLanguage: () => void;
  onExit?: () => void;
}

export function RoomNotFoundView({ onEnterCode, onChooseLanguage, onExit }: RoomNotFoundViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      title={t('patient.landing.title')}
      onBack={onExit}
      trailing={<LanguageButton onPress={onChooseLanguage} />}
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
