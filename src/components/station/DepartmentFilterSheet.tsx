import { useTranslation } from 'react-i18next';
import type { Board } from '../../hooks/station/useBoard';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';

export function DepartmentFilterSheet({ board, onClose }: { board: Board; onClose: () => void }) {
  const { t } = useTranslation();
  const { departments, selectedDepartments, filters, saveFilters } = board;

  function selectDepartments(selectedIds: string[]) {
    if (selectedIds.length === 0) return;
    const hiddenDepartmentIds = departments
      .map(({ id }) => id)
      .filter((id) => !selectedIds.includes(id));
    saveFilters({ ...filters, hiddenDepartmentIds });
  }

  return (
    <BottomSheet
      title={t('common.departments')}
      onClose={onClose}
      footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
    >
      <MultiChipGroup
        accessibilityLabel={t('common.departments')}
        options={departments.map(({ id, name }) => ({ value: id, label: name }))}
        values={selectedDepartments.map(({ id }) => id)}
        onChange={selectDepartments}
      />
      <AppText variant="secondary" tone="muted">
        {t('station.departmentFilterHint')}
      </AppText>
    </BottomSheet>
  );
}
