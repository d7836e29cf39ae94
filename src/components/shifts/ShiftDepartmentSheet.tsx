import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listShiftDepartmentIds } from '../../../domain/shifts/shiftStatus';
import { useStaffSession } from '../../hooks/useSession';
import { useShiftHoldings } from '../../hooks/useShiftHoldings';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { startOwnShift } from '../../services/staff/ownProfile';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';
import { ShiftHoldingList } from './ShiftHoldingList';

/** Starts the user's shift in some of their departments, or changes those of a running shift. */
export function ShiftDepartmentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { staff, departments } = useStaffSession();
  const currentIds = listShiftDepartmentIds(staff);
  const [selectedIds, setSelectedIds] = useState(staff.onShift ? currentIds : staff.departmentIds);
  const holdings = useShiftHoldings(staff, difference(currentIds, selectedIds));

  async function saveDepartments(): Promise<void> {
    if (await runWithErrorToast(() => startOwnShift(selectedIds))) onClose();
  }

  return (
    <BottomSheet
      title={t('shiftStatus.departments')}
      subtitle={t('shiftStatus.departmentsHint')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t(staff.onShift ? 'common.save' : 'shiftStatus.goOnShift')}
          disabled={selectedIds.length === 0}
          onPress={saveDepartments}
        />
      }
    >
      <MultiChipGroup
        accessibilityLabel={t('common.departments')}
        options={departments
          .filter(({ id }) => staff.departmentIds.includes(id))
          .map(({ id, name }) => ({ value: id, label: name }))}
        values={selectedIds}
        onChange={setSelectedIds}
      />
      <ShiftHoldingList holdings={holdings} />
    </BottomSheet>
  );
}
