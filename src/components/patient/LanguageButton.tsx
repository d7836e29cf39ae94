import { useCoreTranslation } from '../../i18n/useCoreTranslation';
import { Languages } from '../common/coreIcons';
import { IconButton } from '../common/IconButton';

export function LanguageButton({ onPress }: { onPress: () => void }) {
  const { t } = useCoreTranslation();
  return (
    <IconButton
      size="large"
      icon={Languages}
      accessibilityLabel={t('common.language')}
      onPress={onPress}
    />
  );
}
