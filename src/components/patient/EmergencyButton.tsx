import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

/** Keeps an emergency one tap away on the screens after the landing. */
export function EmergencyButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      size="large"
      variant="emergencyTint"
      icon={Siren}
      label={t('patient.thisIsEmergency')}
      onPress={onPress}
    />
  );
}
