import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

interface EmergencyButtonProps {
  onPress: () => void;
  variant?: 'emergencyTint' | 'emergencyText';
}

/** Keeps an emergency one tap away on the screens after the landing. */
export function EmergencyButton({ onPress, variant = 'emergencyTint' }: EmergencyButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      size="large"
      variant={variant}
      icon={Siren}
      label={t('patient.thisIsEmergency')}
      onPress={onPress}
    />
  );
}
