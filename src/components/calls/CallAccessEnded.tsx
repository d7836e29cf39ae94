import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

/** For someone of another department, who can read a call only while it is open. */
export function CallAccessEnded() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title={t('errors.call_closed')}
      message={t('chatAccess.ended')}
    />
  );
}
