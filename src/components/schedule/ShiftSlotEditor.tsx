import { difference, union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDays, type Day } from '../../../domain/calendarDays';
import type { ShiftSlot } from '../../../domain/model/shift';
import { shiftSlotSchema } from '../../../domain/requests/shifts';
import {
  findSlot,
  getWeek,
  getWeekday,
  isRosterDay,
  replaceSlot,
} from '../../../domain/shifts/schedule';
import type { DepartmentSchedule } from '../../hooks/schedule/useDepartmentSchedule';
import { useMemberNames } from '../../hooks/schedule/useMemberNames';
import { useSlotEditing } from '../../hooks/schedule/useSlotEditing';
import { useRequestForm } from '../../hooks/useRequestForm';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { FormSheet } from '../auth/FormSheet';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { EditConflictNotice } from '../common/EditConflictNotice';
import { FieldFrame } from '../common/FieldFrame';
import { FormChipField } from '../common/FormChipField';
import { SelectField } from '../common/SelectField';
import { describeSlots } from './scheduleLabels';
import { TimeRangeFields } from './TimeRangeFields';

const SCOPES = ['thisDateOnly', 'everyWeek'] as const;
type Scope = (typeof SCOPES)[number];

interface ShiftSlotEditorProps {
  source: DepartmentSchedule;
  initialDay: Day;
  initialSlot: ShiftSlot;
  /** A new shift has a choice of day, and joins any shift with the same times. */
  isNew: boolean;
  onClose: () => void;
}

export function ShiftSlotEditor(props: ShiftSlotEditorProps) {
  const { source, initialDay, initialSlot, isNew, onClose } = props;
  const { schedule, members } = source;
  const { t } = useTranslation();
  const language = useLanguage();
  const getName = useMemberNames(members);
  const editing = useSlotEditing(source, initialDay);
  const [day, setDay] = useState(initialDay);
  // The first shifts of a department are its usual week.
  const isFirstShift = schedule.weeklyShifts.length === 0 && schedule.days.length === 0;
  const [scope, setScope] = useState<Scope>(isFirstShift ? 'everyWeek' : 'thisDateOnly');
  const weekday = getWeekday(day);
  const getKey = (keyScope: Scope) => (keyScope === 'everyWeek' ? weekday : day);
  const findStoredSlot = (slotScope: Scope) =>
    isNew ? undefined : findSlot(editing.getSlots(getKey(slotScope)), initialSlot);
  const conflictingSlots = editing.conflicts[getKey(scope)];

  async function saveAndClose(save: () => Promise<unknown>) {
    await save();
    showToast(t('common.saved'));
    onClose();
  }

  function saveSlot(slot: ShiftSlot | null) {
    const slots = replaceSlot(editing.getSlots(getKey(scope)), isNew ? null : initialSlot, slot);
    return saveAndClose(() =>
      scope === 'everyWeek' ? editing.saveWeekdays([weekday], slots) : editing.saveDay(day, slots),
    );
  }

  const form = useRequestForm({
    schema: shiftSlotSchema,
    defaultValues: initialSlot,
    onSubmit: saveSlot,
  });

  /** Shows the other scope's people with the changes made so far, so that a substitute stays dated. */
  function changeScope(newScope: Scope) {
    const newStoredIds = findStoredSlot(newScope)?.staffIds;
    if (newStoredIds) {
      const storedIds = findStoredSlot(scope)?.staffIds ?? initialSlot.staffIds;
      const chosenIds = form.getValues('staffIds');
      const keptIds = difference(newStoredIds, difference(storedIds, chosenIds));
      form.setValue('staffIds', union(keptIds, difference(chosenIds, storedIds)));
    }
    setScope(newScope);
  }

  const scopeHint = t(`schedule.${scope}Hint`);
  const isDated = schedule.days.some((item) => item.day === day);

  return (
    <FormSheet
      title={t(isNew ? 'schedule.add' : 'schedule.edit')}
      subtitle={isNew ? undefined : formatDay(day, 'longWeekdayAndDate', language)}
      onClose={onClose}
      form={form}
      submitLabel={t(isNew ? 'common.add' : 'common.save')}
    >
      {isNew && (
        <SelectField
          label={t('schedule.week')}
          options={listDays(getWeek(initialDay)).map((value) => ({
            value,
            label: formatDay(value, 'longWeekdayAndDate', language),
          }))}
          value={day}
          onChange={setDay}
        />
      )}
      <FieldFrame
        label={t('schedule.scope')}
        hint={
          scope === 'everyWeek' && isRosterDay(schedule, day) ? t('schedule.rosterHint') : scopeHint
        }
      >
        <ChipGroup
          accessibilityLabel={t('schedule.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`schedule.${value}`) }))}
          value={scope}
          onChange={changeScope}
        />
      </FieldFrame>
      <TimeRangeFields control={form.control} />
      <FormChipField
        multiple
        control={form.control}
        name="staffIds"
        label={t('schedule.staff')}
        options={members.map(({ id }) => ({ value: id, label: getName(id) }))}
      />
      {conflictingSlots && (
        <EditConflictNotice
          savedText={describeSlots(conflictingSlots, getName)}
          onUseSaved={onClose}
        />
      )}
      {!isNew && isDated && scope === 'thisDateOnly' && schedule.weeklyShifts.length > 0 && (
        <Button
          variant="outline"
          label={t('schedule.restoreWeekly')}
          onPress={() =>
            runDestructiveAction(() => saveAndClose(() => editing.restoreWeeklySlots(day)), {
              title: t('schedule.restoreWeekly'),
              message: t('schedule.restoreWeeklyMessage'),
              confirmLabel: t('schedule.restoreWeekly'),
            })
          }
        />
      )}
      {findStoredSlot(scope) && (
        <Button
          variant="emergencyTint"
          label={t('common.delete')}
          onPress={() =>
            runDestructiveAction(() => saveSlot(null), {
              title: t('schedule.deleteTitle'),
              message: `${scopeHint} ${t('schedule.deleteMessage')}`,
              confirmLabel: t('common.delete'),
            })
          }
        />
      )}
    </FormSheet>
  );
}
