import BedDouble from 'lucide-react-native/icons/bed-double';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../domain/search';
import type { Department } from '../../../domain/model/hospital';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { BedTile, BedTileGrid } from '../careTeams/BedTileGrid';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { ChipScroller } from '../common/ChipScroller';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';

/** Up to this many beds fit on a phone's screen. */
const MAX_BED_COUNT_WITHOUT_SEARCH = 32;

interface BedChooserProps {
  departments: Department[];
  beds: DepartmentBed[];
  onChoose: (roomId: string) => void;
}

export function BedChooser({ departments, beds, onChoose }: BedChooserProps) {
  const { t } = useTranslation();
  const [departmentId, setDepartmentId] = useState(departments[0]?.id ?? null);
  const [searchText, setSearchText] = useState('');
  const departmentBeds = beds.filter((bed) => bed.departmentId === departmentId);
  const hasSearch = departmentBeds.length > MAX_BED_COUNT_WITHOUT_SEARCH;
  const matchingBeds = departmentBeds.filter(
    ({ label }) => !hasSearch || matchesSearch([label], searchText),
  );

  return (
    <>
      {departments.length > 1 && (
        <ChipScroller>
          <ChipGroup
            accessibilityLabel={t('common.department')}
            options={departments.map(({ id, name }) => ({ value: id, label: name }))}
            value={departmentId}
            onChange={setDepartmentId}
          />
        </ChipScroller>
      )}
      {hasSearch && <SearchField value={searchText} onChangeText={setSearchText} />}
      {departmentBeds.length === 0 && (
        <EmptyState
          icon={BedDouble}
          title={t('assignBeds.noBeds.title')}
          message={t('assignBeds.noBeds.message')}
        />
      )}
      {hasSearch && matchingBeds.length === 0 && (
        <AppText tone="muted">{t('addCall.noMatch')}</AppText>
      )}
      <BedTileGrid
        beds={matchingBeds}
        renderTile={({ id, label }) => (
          <BedTile label={label} variant="outline" onPress={() => onChoose(id)} />
        )}
      />
    </>
  );
}
