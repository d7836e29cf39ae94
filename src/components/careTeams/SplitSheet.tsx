import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { useStaffNames } from '../../hooks/useStaffNames';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';

interface SplitSheetProps {
  /** Everyone on shift in the department. The nurses are selected at first. */
  staff: Staff[];
  onSplit: (staffIds: string[]) => void;
  onClose: () => void;
}

export function SplitSheet({ staff, onSplit, onClose }: SplitSheetProps) {
  const { t } = useTranslation();
  const getName = useStaffNames(staff);
  const [selectedIds, setSelectedIds] = useState(
    staff.filter(({ roleIds }) => roleIds.includes('nurse')).map(({ id }) => id),
  );
  const staffIds = staff.map(({ id }) => id).filter((id) => selectedIds.includes(id));

  function splitBeds() {
    onSplit(staffIds);
    onClose();
  }

  return (
    <BottomSheet
      title={t('assignBeds.split')}
      subtitle={t('assignBeds.splitHint')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('assignBeds.split')}
          disabled={staffIds.length === 0}
          onPress={splitBeds}
        />
      }
    >
      <MultiChipGroup
        accessibilityLabel={t('assignBeds.person')}
        options={staff.map((member) => ({ value: member.id, label: getName(member) }))}
        values={staffIds}
        onChange={setSelectedIds}
      />
    </BottomSheet>
  );
}
