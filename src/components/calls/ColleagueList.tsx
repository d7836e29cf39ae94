import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { useHandOverCandidates, type HandOverCandidate } from '../../hooks/useHandOverCandidates';
import { useMemberSession } from '../../hooks/useSession';
import { useStaffNames } from '../../hooks/useStaffNames';
import { formatDate } from '../../i18n/dateFormats';
import { listRoleNames } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { LoadingState } from '../common/LoadingState';
import { usePressProgress } from '../common/usePressProgress';

interface ColleagueRowProps extends HandOverCandidate {
  name: string;
  onSelect: (staff: Staff) => Promise<void>;
}

function ColleagueRow({
  staff,
  name,
  callCount,
  isOffline,
  breakEndsAt,
  onSelect,
}: ColleagueRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { roles, hospital } = useMemberSession();
  const { isPending, handlePress } = usePressProgress(() => onSelect(staff));
  const roleNames = listRoleNames(t, roles, staff.roleIds);

  function describeAvailability(): string {
    if (isOffline) return t('station.roster.offline');
    if (breakEndsAt)
      return t('shiftStatus.onBreak', {
        time: formatDate(breakEndsAt, 'time', language, hospital.timeZone),
      });
    return callCount === 0 ? t('handOver.free') : t('handOver.callCount', { count: callCount });
  }

  return (
    <ListRow
      title={name}
      subtitle={[...roleNames, describeAvailability()].join(' · ')}
      leading={
        <Avatar name={staff.displayName} tone={isOffline || breakEndsAt ? 'warning' : 'success'} />
      }
      trailing={isPending && <ActivityIndicator aria-hidden />}
      onPress={handlePress}
    />
  );
}

interface ColleagueListProps {
  call: Call;
  emptyMessage: string;
  onSelect: (staff: Staff) => Promise<void>;
}

/** The colleagues to whom a call can be offered. */
export function ColleagueList({ call, emptyMessage, onSelect }: ColleagueListProps) {
  const { t } = useTranslation();
  const { status, retry, candidates } = useHandOverCandidates(call);
  const getName = useStaffNames(candidates.map(({ staff }) => staff));
  if (status === 'loading') return <LoadingState />;
  if (status === 'error') return <ErrorState onRetry={retry} />;
  if (candidates.length === 0) return <Banner tone="warning" message={emptyMessage} />;
  return (
    <ListSection title={t('handOver.colleagues')} footnote={t('handOver.footnote')}>
      {candidates.map((candidate) => (
        <ColleagueRow
          key={candidate.staff.id}
          {...candidate}
          name={getName(candidate.staff)}
          onSelect={onSelect}
        />
      ))}
    </ListSection>
  );
}
