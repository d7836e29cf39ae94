import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { matchesSearch } from '../../../domain/search';
import { sortByLabel } from '../../../domain/text';
import { useStaffNames } from '../../hooks/useStaffNames';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SearchField } from '../common/SearchField';

const MAX_COUNT_WITHOUT_SEARCH = 8;

interface StaffPickerProps {
  staff: Staff[];
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onSelect: (staff: Staff) => void;
}

export function StaffPicker({ staff, searchText, onSearchTextChange, onSelect }: StaffPickerProps) {
  const { t } = useTranslation();
  const getName = useStaffNames(staff);
  const matches = sortByLabel(
    staff.filter(({ displayName }) => matchesSearch([displayName], searchText)),
    ({ displayName }) => displayName,
  );
  const [onShiftStaff, offShiftStaff] = partition(matches, ({ onShift }) => onShift);

  const renderSection = (title: string, members: Staff[]) =>
    members.length > 0 && (
      <ListSection title={title}>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={getName(member)}
            subtitle={member.hasPin ? undefined : t('sharedPost.noPin')}
            leading={
              <Avatar name={member.displayName} tone={member.hasPin ? 'success' : 'neutral'} />
            }
            onPress={member.hasPin ? () => onSelect(member) : undefined}
          />
        ))}
      </ListSection>
    );

  return (
    <>
      {staff.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField value={searchText} onChangeText={onSearchTextChange} />
      )}
      {renderSection(t('station.roster.title'), onShiftStaff)}
      {renderSection(t('sharedPost.offShift'), offShiftStaff)}
      {matches.length === 0 && (
        <AppText tone="muted" align="center">
          {t(staff.length === 0 ? 'sharedPost.nobodyMayAct' : 'sharedPost.noStaff')}
        </AppText>
      )}
    </>
  );
}
