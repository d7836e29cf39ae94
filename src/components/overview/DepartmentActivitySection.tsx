import Building2 from 'lucide-react-native/icons/building-2';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import type { DepartmentActivity } from '../../../domain/requests/overview';
import { sortByLabel } from '../../../domain/text';
import { useDepartmentActivity } from '../../hooks/admin/useOverview';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useStaffSession } from '../../hooks/useSession';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { LoadingState } from '../common/LoadingState';
import { Pill } from '../common/Pill';
import { LoadFailureBanner } from '../common/LoadFailureBanner';

function ActivityRow({ name, activity }: { name: string; activity: DepartmentActivity }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { departmentId, openCallCount, waitingCallCount, urgentCallCount, onShiftCount } = activity;
  return (
    <ListRow
      icon={Building2}
      title={name}
      subtitle={t('overview.activity', { calls: openCallCount, staff: onShiftCount })}
      onPress={() => navigation.navigate('AdminShifts', { departmentId })}
      trailing={
        <>
          {urgentCallCount > 0 && (
            <Pill
              tone="emergency"
              icon={Siren}
              label={t('overview.urgent', { number: urgentCallCount })}
            />
          )}
          {waitingCallCount > 0 && (
            <Pill tone="primary" label={t('station.filter.waiting', { total: waitingCallCount })} />
          )}
          {onShiftCount === 0 && <Pill tone="warning" label={t('overview.unstaffed')} />}
        </>
      }
    />
  );
}

export function DepartmentActivitySection() {
  const { t } = useTranslation();
  const departments = sortByLabel(useStaffSession().departments, ({ name }) => name);
  const { data, hasFailed, retry } = useDepartmentActivity();
  if (hasFailed) return <LoadFailureBanner onRetry={retry} />;
  if (!data) return <LoadingState rowCount={2} />;
  return (
    <ListSection title={t('overview.now')}>
      {departments.map(({ id, name }) => {
        const activity = data.departments.find(({ departmentId }) => departmentId === id);
        return activity && <ActivityRow key={id} name={name} activity={activity} />;
      })}
    </ListSection>
  );
}
