import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/admin/Columns';
import { SectionList } from '../../components/admin/SectionList';
import { SetupGuide } from '../../components/admin/SetupGuide';
import { Banner } from '../../components/common/Banner';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { LoadingState } from '../../components/common/LoadingState';
import { Pill } from '../../components/common/Pill';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { RecoveryCodeSection } from '../../components/staff/RecoveryCodeSection';
import { useApplicants } from '../../hooks/admin/useAdminData';
import { useSetupProgress } from '../../hooks/admin/useSetupProgress';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const navigation = useAppNavigation();
  const applicantCount = useApplicants().data?.length ?? 0;
  const progress = useSetupProgress();
  const isGuideShown =
    progress.status === 'ready' && Object.values(progress.isDone).includes(false);

  return (
    <ScreenLayout
      hasTabBar
      maxWidth={isGuideShown ? 'wide' : 'medium'}
      title={t('tabs.AdminHome')}
      subtitle={hospital.name}
    >
      <Pill tone="primary" size="large" label={t('admin.hospitalCode', { code: hospital.code })} />
      <RecoveryCodeSection isReminder />
      {applicantCount > 0 && (
        <ListSection>
          <ListRow
            icon={UserPlus}
            tone="warning"
            title={t('admin.joinRequests', { number: applicantCount })}
            onPress={() => navigation.navigate('AdminStaff', { tab: 'requests' })}
          />
        </ListSection>
      )}
      {progress.status === 'error' && (
        <Banner
          tone="warning"
          message={t('errors.unreachable')}
          action={{ label: t('common.retry'), onPress: progress.retry }}
        />
      )}
      {progress.status === 'loading' ? (
        <LoadingState />
      ) : (
        <Columns>
          {isGuideShown && <SetupGuide isDone={progress.isDone} testRoom={progress.testRoom} />}
          <SectionList />
        </Columns>
      )}
    </ScreenLayout>
  );
}
