import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

export function LanguageButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      size="large"
      icon={Languages}
      accessibilityLabel={t('common.language')}
      onPress={onPress}
    />
  );
}
