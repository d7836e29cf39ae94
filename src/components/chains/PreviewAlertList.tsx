import BellRing from 'lucide-react-native/icons/bell-ring';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { isOnBreak } from '../../../domain/careTeams/breaks';
import type { Staff } from '../../../domain/model/staff';
import type { CareTeamInput } from '../../../domain/requests/careTeams';
import { compareLabels } from '../../../domain/text';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useServerTime } from '../../hooks/useServerTime';
import { useStaffNames } from '../../hooks/useStaffNames';
import { describeError } from '../../i18n/labels';
import { previewChain } from '../../services/careTeams/careTeams';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { ListSkeleton } from '../common/ListSkeleton';
import { Pill } from '../common/Pill';
import { formatStartTime } from './chainLabels';

const MAX_NAME_COUNT = 8;

interface PreviewAlertListProps {
  input: CareTeamInput<'previewChain'>;
  staff: Staff[];
}

/** Asks the server again when `input`, or a shift, assignment or break of `staff`, changes. */
export function PreviewAlertList({ input, staff }: PreviewAlertListProps) {
  const { t } = useTranslation();
  const getName = useStaffNames(staff);
  const requestKey = useServerTime((now) => {
    const staffStates = staff
      .filter(({ onShift }) => onShift)
      .map((member) => [
        member.id,
        member.shiftDepartmentIds,
        member.bedAssignments,
        isOnBreak(member, now),
      ]);
    return JSON.stringify([input, staffStates]);
  });
  const alerts = useRequestResult(requestKey, () => previewChain(input));

  function describeRecipients(staffIds: string[]): string {
    const names = staff
      .filter(({ id }) => staffIds.includes(id))
      .map(getName)
      .sort(compareLabels);
    if (names.length === 0) return t('chains.preview.nobody');
    const omittedCount = names.length - MAX_NAME_COUNT;
    return [
      ...names.slice(0, MAX_NAME_COUNT),
      ...(omittedCount > 0 ? [`+${omittedCount}`] : []),
    ].join(', ');
  }

  if (alerts.status === 'loading') return <ListSkeleton rowCount={input.steps.length} />;
  if (alerts.status === 'error') {
    return <ErrorState message={describeError(t, alerts.error)} onRetry={alerts.retry} />;
  }
  return (
    <ListSection footnote={t('chains.preview.hint')}>
      {alerts.data.map(({ afterSeconds, loud, staffIds }) => (
        <ListRow
          key={afterSeconds}
          icon={BellRing}
          tone={loud ? 'warning' : 'primary'}
          title={formatStartTime(t, afterSeconds)}
          subtitle={describeRecipients(staffIds)}
          trailing={loud && <Pill tone="warning" icon={Volume2} label={t('chains.loud')} />}
        />
      ))}
    </ListSection>
  );
}
