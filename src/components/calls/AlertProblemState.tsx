import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

/** An empty list of calls on a device where a new one may not ring. */
export function AlertProblemState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('myCalls.empty.title')}
      message={t('myCalls.empty.problem')}
    />
  );
}
