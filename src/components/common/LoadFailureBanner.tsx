import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** For one part of a screen, whose other parts stay usable. */
export function LoadFailureBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={t('errors.unreachable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
