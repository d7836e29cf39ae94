import { sumBy } from 'es-toolkit';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useApplicants } from '../../hooks/admin/useAdminData';
import { usePendingTasks } from '../../hooks/admin/useOverview';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useStaffSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { LoadingState } from '../common/LoadingState';
import { describeGap } from '../schedule/scheduleLabels';
import { LoadFailureBanner } from '../common/LoadFailureBanner';

export function PendingTaskSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { departments } = useStaffSession();
  const applicants = useApplicants();
  const { data: tasks, hasFailed, retry } = usePendingTasks();
  const applicantCount = applicants.data?.length ?? 0;
  const { scheduleGaps = [], offlineDeviceCount = 0, untestedCallPoints = [] } = tasks ?? {};

  const rows = [
    offlineDeviceCount > 0 && {
      key: 'devices',
      icon: WifiOff,
      title: t('overview.offlineDevices', { number: offlineDeviceCount }),
      onPress: () => navigation.navigate('AdminDevices'),
    },
    applicantCount > 0 && {
      key: 'applicants',
      icon: UserPlus,
      title: t('admin.joinRequests', { number: applicantCount }),
      onPress: () => navigation.navigate('AdminStaff', { tab: 'requests' }),
    },
    ...scheduleGaps.map(({ departmentId, gap }) => ({
      key: departmentId,
      icon: CalendarX,
      title: describeGap(t, language, gap),
      subtitle:
        departments.length > 1
          ? departments.find(({ id }) => id === departmentId)?.name
          : undefined,
      onPress: () => navigation.navigate('AdminShifts', { departmentId, day: gap.from.day }),
    })),
    untestedCallPoints.length > 0 && {
      key: 'callPoints',
      icon: ScanLine,
      title: t('overview.untested', { number: sumBy(untestedCallPoints, ({ count }) => count) }),
      onPress: () =>
        navigation.navigate('CallPoints', { departmentId: untestedCallPoints[0]?.departmentId }),
    },
  ].filter((row) => row !== false);
  const isAllClear = rows.length === 0 && tasks && applicants.status === 'ready';

  return (
    <>
      {(rows.length > 0 || isAllClear) && (
        <ListSection title={t('overview.attention')}>
          {rows.map(({ key, ...row }) => (
            <ListRow key={key} tone="warning" {...row} />
          ))}
          {isAllClear && (
            <ListRow icon={CircleCheck} tone="success" title={t('overview.allClear')} />
          )}
        </ListSection>
      )}
      {hasFailed && <LoadFailureBanner onRetry={retry} />}
      {!hasFailed && !tasks && <LoadingState rowCount={2} />}
    </>
  );
}
