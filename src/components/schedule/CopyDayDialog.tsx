import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../../domain/calendarDays';
import { WEEKDAYS, type Weekday } from '../../../domain/model/shift';
import type { DepartmentSchedule } from '../../hooks/schedule/useDepartmentSchedule';
import { useMemberNames } from '../../hooks/schedule/useMemberNames';
import { useSlotEditing } from '../../hooks/schedule/useSlotEditing';
import { useLanguage } from '../../i18n/useLanguage';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';
import { EditConflictNotice } from '../common/EditConflictNotice';
import { SelectField } from '../common/SelectField';
import { describeSlots, formatWeekday } from './scheduleLabels';

interface CopyDayDialogProps {
  source: DepartmentSchedule;
  /** Any date of the week that `source` covers. */
  day: Day;
  onClose: () => void;
}

/** Copies the weekly shifts of one weekday to others. */
export function CopyDayDialog({ source, day, onClose }: CopyDayDialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getName = useMemberNames(source.members);
  const { conflicts, getSlots, saveWeekdays } = useSlotEditing(source, day);
  const sourceWeekdays = WEEKDAYS.filter((weekday) => getSlots(weekday).length > 0);
  const [sourceWeekday, setSourceWeekday] = useState<Weekday>(sourceWeekdays[0] ?? 1);
  const [selectedValues, setSelectedValues] = useState<string[]>([]);
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== sourceWeekday);
  const selectedWeekdays = otherWeekdays.filter((weekday) =>
    selectedValues.includes(String(weekday)),
  );
  const toOption = (weekday: Weekday) => ({
    value: String(weekday),
    label: formatWeekday(weekday, language),
  });

  async function copySlots() {
    await saveWeekdays(selectedWeekdays, getSlots(sourceWeekday));
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <BottomSheet
      title={t('schedule.copy')}
      subtitle={t('schedule.everyWeek')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('schedule.copySubmit')}
          disabled={selectedWeekdays.length === 0}
          onPress={() => runWithErrorToast(copySlots)}
        />
      }
    >
      <SelectField
        label={t('schedule.copySource')}
        hint={describeSlots(getSlots(sourceWeekday), getName)}
        options={sourceWeekdays.map(toOption)}
        value={String(sourceWeekday)}
        onChange={(value) => setSourceWeekday(Number(value) as Weekday)}
      />
      <AppText tone="muted">
        {t('schedule.copyHint', { day: formatWeekday(sourceWeekday, language) })}
      </AppText>
      <MultiChipGroup
        accessibilityLabel={t('schedule.week')}
        options={otherWeekdays.map(toOption)}
        values={selectedValues}
        onChange={setSelectedValues}
      />
      {selectedWeekdays
        .filter((weekday) => weekday in conflicts)
        .map((weekday) => (
          <EditConflictNotice
            key={weekday}
            savedText={`${formatWeekday(weekday, language)}\n${describeSlots(getSlots(weekday), getName)}`}
            onUseSaved={() =>
              setSelectedValues(selectedValues.filter((value) => value !== String(weekday)))
            }
          />
        ))}
    </BottomSheet>
  );
}
