import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { openHelpSheet } from '../../services/calls/helpSheet';
import { IconButton } from '../common/IconButton';

/** The first of the two taps that send Critical. */
export function HelpButton({ onGradient = false }: { onGradient?: boolean }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Megaphone}
      variant={onGradient ? 'onGradient' : 'emergencyTint'}
      accessibilityLabel={t('tabs.Help')}
      onPress={() => openHelpSheet()}
    />
  );
}
