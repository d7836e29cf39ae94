import { Button } from '../../components/common/Button';
import { Keyboard, SearchX } from '../../components/common/coreIcons';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LanguageButton } from '../../components/patient/LanguageButton';
import { WarningCard } from '../../components/patient/WarningCard';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';

interface RoomNotFoundViewProps {
  onEnterCode: () => void;
  onChooseLanguage: () => void;
  onExit?: () => void;
}

export function RoomNotFoundView({ onEnterCode, onChooseLanguage, onExit }: RoomNotFoundViewProps) {
  const { t } = useCoreTranslation();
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
