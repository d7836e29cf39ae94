import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { needsActivation } from '../../../domain/accounts/slips';
import type { Staff } from '../../../domain/model/staff';
import { matchesSearch } from '../../../domain/search';
import { compareLabels } from '../../../domain/text';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useStaffNames } from '../../hooks/useStaffNames';
import { getLockedStaff } from '../../services/staff/staff';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { ButtonRow } from '../admin/ButtonRow';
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
  if (needsActivation(staff)) return <Pill tone="primary" label={t('slips.notActivated')} />;
  if (isLocked) return <Pill tone="warning" icon={Lock} label={t('staffAdmin.locked')} />;
  return staff.onShift && <Pill tone="success" label={t('staffAdmin.onShift')} />;
}

/** `staff` holds active and deactivated people. */
export function StaffList({ staff }: { staff: Staff[] }) {
  const { t } = useTranslation();
  const { getRoleNames, describeDepartments } = useAssignmentOptions();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const getStaffName = useStaffNames(staff, { includesRoles: false });
  const isPhone = useLayoutSize() === 'phone';
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Lockouts are not readable by clients, so they are requested again whenever a sheet opens or closes.
  const lockouts = useRequestResult(selectedId ?? '', () => getLockedStaff({}));
  const isLocked = ({ id }: Staff) => lockouts.latestData?.staffIds.includes(id) ?? false;
  const getDetails = (member: Staff) => [
    getRoleNames(member.roleIds).join(', '),
    describeDepartments(member.departmentIds),
  ];
  const matches = staff
    .filter((member) =>
      matchesSearch([member.displayName, member.login, ...getDetails(member)], searchText),
    )
    .sort(compareStaff);
  const selected = staff.find(({ id }) => id === selectedId);
  const importButton = {
    icon: FileUp,
    label: t('staffImport.title'),
    onPress: () => navigation.navigate('AdminStaffImport'),
  };
  const slipsButton = {
    icon: Printer,
    label: t('slips.title'),
    onPress: () => navigation.navigate('AdminSlips'),
  };

  return (
    <>
      <CardList
        items={matches}
        header={
          <View style={styles.header}>
            <ButtonRow
              buttons={staff.some(needsActivation) ? [importButton, slipsButton] : [importButton]}
            />
            <SearchField
              label={t('staffAdmin.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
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

const useStyles = createThemedStyles(({ spacing }) => ({ header: { gap: spacing.md } }));
