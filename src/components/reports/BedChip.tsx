import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeds } from '../../hooks/careTeams/useBeds';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import type { HistoryFilter } from '../../services/reports/history';
import { PendingState } from '../admin/PendingState';
import { Chip } from '../common/Chip';
import { SelectField } from '../common/SelectField';
import { FilterRow } from './FilterRow';
import { SheetChip } from './SelectChip';

interface BedChipProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

/** Choosing a bed also chooses its department. */
function BedOptions({ filter, onChange }: BedChipProps) {
  const { t } = useTranslation();
  const departments = useManagedDepartments();
  const [departmentId, setDepartmentId] = useState(filter.departmentId ?? departments[0]?.id ?? '');
  const beds = useBeds([departmentId]);
  return (
    <>
      {departments.length > 1 && (
        <SelectField
          label={t('common.department')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          value={departmentId}
          onChange={setDepartmentId}
        />
      )}
      <FilterRow>
        <Chip
          label={t('history.allBeds')}
          selected={filter.room === null}
          onPress={() => onChange({ ...filter, room: null })}
        />
        {beds.data?.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            selected={id === filter.room?.id}
            onPress={() => onChange({ ...filter, departmentId, room: { id, label } })}
          />
        ))}
      </FilterRow>
      {beds.status !== 'ready' && <PendingState sources={[beds]} />}
    </>
  );
}

export function BedChip({ filter, onChange }: BedChipProps) {
  const { t } = useTranslation();
  return (
    <SheetChip
      title={t('history.bed')}
      label={filter.room?.label ?? t('history.allBeds')}
      selected={filter.room !== null}
      renderContent={(closeSheet) => (
        <BedOptions
          filter={filter}
          onChange={(newFilter) => {
            onChange(newFilter);
            closeSheet();
          }}
        />
      )}
    />
  );
}
