import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import { LanguageGrid } from '../../components/patient/LanguageGrid';

interface LanguagePickerViewProps {
  /** Omitted where no call can be sent. */
  onEmergency?: () => void;
  onBack: () => void;
}

export function LanguagePickerView({ onEmergency, onBack }: LanguagePickerViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      title={t('common.language')}
      onBack={onBack}
      footer={onEmergency && <EmergencyButton onPress={onEmergency} />}
    >
      <LanguageGrid onChosen={onBack} />
    </ScreenLayout>
  );
}
