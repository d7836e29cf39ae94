import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { useCallActions } from '../../hooks/useCallActions';
import { useHandOverCandidates, type HandOverCandidate } from '../../hooks/useHandOverCandidates';
import { useMemberSession } from '../../hooks/useSession';
import { getRoleName } from '../../i18n/labels';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { LoadingState } from '../common/LoadingState';
import { showToast } from '../../services/feedback/toast';
import { usePressProgress } from '../common/usePressProgress';

interface ColleagueRowProps extends HandOverCandidate {
  onSelect: (staff: Staff) => Promise<void>;
}

function ColleagueRow({ staff, callCount, isOffline, onSelect }: ColleagueRowProps) {
  const { t } = useTranslation();
  const { roles } = useMemberSession();
  const { isPending, handlePress } = usePressProgress(() => onSelect(staff));
  const roleNames = roles
    .filter(({ id }) => staff.roleIds.includes(id))
    .map((role) => getRoleName(t, role));
  const workload =
    callCount === 0 ? t('handOver.free') : t('handOver.callCount', { count: callCount });
  return (
    <ListRow
      title={staff.displayName}
      subtitle={[...roleNames, isOffline ? t('station.roster.offline') : workload].join(' · ')}
      leading={<Avatar name={staff.displayName} tone={isOffline ? 'warning' : 'success'} />}
      trailing={isPending && <ActivityIndicator aria-hidden />}
      onPress={handlePress}
    />
  );
}

export function HandOverSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation();
  const { handOver } = useCallActions(call);
  const { status, retry, candidates } = useHandOverCandidates(call);

  async function handOverTo(colleague: Staff | null) {
    if (!(await handOver(colleague?.id ?? null))) return;
    showToast(
      colleague ? t('handOver.offered', { name: colleague.displayName }) : t('handOver.returned'),
    );
    onClose();
  }

  return (
    <BottomSheet
      title={t('handOver.title')}
      subtitle={`${call.roomLabel} · ${call.departmentName}`}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon={Users}
          label={t('handOver.returnToPool')}
          onPress={() => handOverTo(null)}
        />
      }
    >
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={retry} />}
      {status === 'ready' && candidates.length === 0 && (
        <Banner tone="warning" message={t('handOver.nobodyOnShift')} />
      )}
      {candidates.length > 0 && (
        <ListSection title={t('handOver.colleagues')} footnote={t('handOver.footnote')}>
          {candidates.map((candidate) => (
            <ColleagueRow key={candidate.staff.id} {...candidate} onSelect={handOverTo} />
          ))}
        </ListSection>
      )}
    </BottomSheet>
  );
}
