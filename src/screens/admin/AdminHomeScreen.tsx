import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdminSidebar } from '../../components/admin/AdminSidebar';
import { Columns } from '../../components/admin/Columns';
import { SectionList } from '../../components/admin/SectionList';
import { SetupGuide } from '../../components/admin/SetupGuide';
import { Pill } from '../../components/common/Pill';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { DepartmentActivitySection } from '../../components/overview/DepartmentActivitySection';
import { LoadFailureBanner } from '../../components/common/LoadFailureBanner';
import { PendingTaskSection } from '../../components/overview/PendingTaskSection';
import { YesterdaySection } from '../../components/overview/YesterdaySection';
import { RecoveryCodeSection } from '../../components/staff/RecoveryCodeSection';
import { useSetupProgress } from '../../hooks/admin/useSetupProgress';
import { useStaffSession } from '../../hooks/useSession';
import { useLayoutSize } from '../../theme';

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const { hospital, departments } = useStaffSession();
  const hasSidebar = useLayoutSize() === 'desktop';
  const progress = useSetupProgress();
  const isGuideShown =
    progress.status === 'ready' && Object.values(progress.isDone).includes(false);
  const hasDepartments = departments.some(({ active }) => active);

  return (
    <View style={styles.row}>
      {hasSidebar && <AdminSidebar />}
      <ScreenLayout hasTabBar maxWidth="wide" title={t('tabs.AdminHome')} subtitle={hospital.name}>
        <Pill
          tone="primary"
          size="large"
          label={t('admin.hospitalCode', { code: hospital.code })}
        />
        <RecoveryCodeSection isReminder />
        {progress.status === 'error' && <LoadFailureBanner onRetry={progress.retry} />}
        {isGuideShown && <SetupGuide isDone={progress.isDone} testRoom={progress.testRoom} />}
        <Columns>
          <PendingTaskSection />
          {hasDepartments && <DepartmentActivitySection />}
        </Columns>
        {hasDepartments && <YesterdaySection />}
        {!hasSidebar && <SectionList title={t('admin.title')} />}
      </ScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
