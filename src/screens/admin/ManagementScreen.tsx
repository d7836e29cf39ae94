import { useTranslation } from 'react-i18next';
import { SectionList } from '../../components/admin/SectionList';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useStaffSession } from '../../hooks/useSession';
import { AdminHomeScreen } from './AdminHomeScreen';

/** The management tab: the whole hospital for an administrator, her departments for a head nurse. */
export function ManagementScreen() {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const departments = useManagedDepartments();
  if (staff.isAdmin) return <AdminHomeScreen />;
  return (
    <ScreenLayout
      hasTabBar
      title={t('tabs.Manage')}
      subtitle={departments.map(({ name }) => name).join(' · ')}
    >
      <SectionList />
    </ScreenLayout>
  );
}
