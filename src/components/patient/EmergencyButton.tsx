import { useCoreTranslation } from '../../i18n/useCoreTranslation';
import { Button } from '../common/Button';
import { Siren } from '../common/coreIcons';

interface EmergencyButtonProps {
  onPress: () => void;
  variant?: 'emergencyTint' | 'emergencyText';
}

/** Keeps an emergency one tap away on the screens after the landing. */
export function EmergencyButton({ onPress, variant = 'emergencyTint' }: EmergencyButtonProps) {
  const { t } = useCoreTranslation();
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
