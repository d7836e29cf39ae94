import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../hooks/useSession';
import { EmptyState } from '../common/EmptyState';
import { OwnDepartmentsButton } from './OwnDepartmentsButton';

/** `message` is for those who cannot join a department by themselves. */
export function NoDepartmentState({ message }: { message: string }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon={Building}
      title={t('myCalls.noDepartment.title')}
      message={isAdmin ? t('staffAdmin.ownDepartmentsHint') : message}
    >
      {isAdmin && <OwnDepartmentsButton />}
    </EmptyState>
  );
}
