import { partition } from 'es-toolkit';
import Building from 'lucide-react-native/icons/building';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCallUrgent } from '../../../domain/calls/status';
import type { DepartmentActivity } from '../../../domain/requests/overview';
import { sortByLabel } from '../../../domain/text';
import { useDepartmentActivity } from '../../hooks/admin/useOverview';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { LoadingState } from '../common/LoadingState';
import { Pill } from '../common/Pill';
import { LoadFailureBanner } from '../common/LoadFailureBanner';
import { OwnDepartmentsSheet } from '../staff/OwnDepartmentsSheet';

interface ActivityRowProps {
  name: string;
  activity: DepartmentActivity;
  onPress: () => void;
}

function ActivityRow({ name, activity, onPress }: ActivityRowProps) {
  const { t } = useTranslation();
  const { openCallCount, waitingCallCount, urgentCallCount, onShiftCount } = activity;
  return (
    <ListRow
      icon={Building}
      title={name}
      subtitle={t('overview.activity', { calls: openCallCount, staff: onShiftCount })}
      onPress={onPress}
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
  const navigation = useAppNavigation();
  const { staff, departments } = useStaffSession();
  const { calls } = useOpenCalls();
  const { data, hasFailed, retry } = useDepartmentActivity();
  const [joiningId, setJoiningId] = useState<string | null>(null);
  const openCallList = () => navigation.navigate('Main', { screen: 'Calls' });

  /** An administrator reads only the calls of her departments, and those that alerted her. */
  function openActivity({ departmentId, openCallCount }: DepartmentActivity): void {
    const urgentCall = calls.find(
      (call) => call.departmentId === departmentId && isCallUrgent(call),
    );
    if (urgentCall) navigation.navigate('CallDetail', { callId: urgentCall.id });
    else if (openCallCount === 0) navigation.navigate('AdminShifts', { departmentId });
    else if (staff.departmentIds.includes(departmentId)) openCallList();
    else setJoiningId(departmentId);
  }

  if (hasFailed) return <LoadFailureBanner onRetry={retry} />;
  if (!data) return <LoadingState rowCount={2} />;

  const rows = sortByLabel(departments, ({ name }) => name).flatMap(({ id, name }) => {
    const activity = data.departments.find(({ departmentId }) => departmentId === id);
    return activity ? [{ name, activity }] : [];
  });
  const [urgentRows, otherRows] = partition(rows, ({ activity }) => activity.urgentCallCount > 0);
  return (
    <>
      <ListSection title={t('overview.now')}>
        {[...urgentRows, ...otherRows].map((row) => (
          <ActivityRow
            key={row.activity.departmentId}
            {...row}
            onPress={() => openActivity(row.activity)}
          />
        ))}
      </ListSection>
      {joiningId !== null && (
        <OwnDepartmentsSheet
          suggestedIds={[joiningId]}
          onSaved={openCallList}
          onClose={() => setJoiningId(null)}
        />
      )}
    </>
  );
}
