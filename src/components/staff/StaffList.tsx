import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { matchesSearch } from '../../../domain/search';
import { compareLabels } from '../../../domain/text';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useStaffNames } from '../../hooks/useStaffNames';
import { getLockedStaff } from '../../services/staff/staff';
import { useLayoutSize } from '../../theme';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { SearchField } from '../common/SearchField';
import { CardList } from './CardList';
import { StaffSheet } from './StaffSheet';

function compareStaff(first: Staff, second: Staff): number {
  const isDisabled = ({ status }: Staff) => Number(status === 'disabled');
  return (
    isDisabled(first) - isDisabled(second) || compareLabels(first.displayName, second.displayName)
  );
}

function StaffPill({ staff, isLocked }: { staff: Staff; isLocked: boolean }) {
  const { t } = useTranslation();
  if (staff.status === 'disabled') return <Pill label={t('staffAdmin.deactivated')} />;
  if (isLocked) return <Pill tone="warning" icon={Lock} label={t('staffAdmin.locked')} />;
  return staff.onShift && <Pill tone="success" label={t('staffAdmin.onShift')} />;
}

/** `staff` holds active and deactivated people. */
export function StaffList({ staff }: { staff: Staff[] }) {
  const { t } = useTranslation();
  const { getRoleNames, getDepartmentNames } = useAssignmentOptions();
  const getStaffName = useStaffNames(staff);
  const isPhone = useLayoutSize() === 'phone';
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Lockouts are not readable by clients, so they are requested again whenever a sheet opens or closes.
  const lockouts = useRequestResult(selectedId ?? '', () => getLockedStaff({}));
  const isLocked = ({ id }: Staff) => lockouts.latestData?.staffIds.includes(id) ?? false;
  const getDetails = (member: Staff) => [
    getRoleNames(member.roleIds).join(', '),
    getDepartmentNames(member.departmentIds).join(', '),
  ];
  const matches = staff
    .filter((member) =>
      matchesSearch([member.displayName, member.login, ...getDetails(member)], searchText),
    )
    .sort(compareStaff);
  const selected = staff.find(({ id }) => id === selectedId);

  return (
    <>
      <CardList
        items={matches}
        header={
          <SearchField
            label={t('staffAdmin.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        emptyState={<EmptyState icon={SearchX} tone="neutral" title={t('staffAdmin.noMatch')} />}
        renderCard={(member) => (
          <Card padded={false}>
            <ListRow
              title={getStaffName(member)}
              subtitle={getDetails(member)
                .filter(Boolean)
                .join(isPhone ? '\n' : ' · ')}
              leading={
                <Avatar
                  name={member.displayName}
                  tone={member.status === 'active' ? 'primary' : 'neutral'}
                />
              }
              trailing={<StaffPill staff={member} isLocked={isLocked(member)} />}
              onPress={() => setSelectedId(member.id)}
            />
          </Card>
        )}
      />
      {selected && (
        <StaffSheet
          staff={selected}
          // If the lockouts could not be read, unlocking must still be possible.
          canUnlock={isLocked(selected) || lockouts.status === 'error'}
          onUnlocked={lockouts.retry}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
