import Copy from 'lucide-react-native/icons/copy';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shift, ShiftSlot, Weekday } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { MAX_SLOTS_PER_DAY } from '../../../domain/requests/hospital';
import {
  endsOnNextDay,
  findUncoveredRanges,
  formatTimeOfDay,
  getSlots,
} from '../../../domain/shifts/schedule';
import { useLanguage } from '../../i18n/useLanguage';
import { saveSchedule } from '../../services/admin/shifts';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { Pill } from '../common/Pill';
import { showToast } from '../../services/feedback/toast';
import { ButtonRow } from './ButtonRow';
import { CopyDayDialog } from './CopyDayDialog';
import { formatTimeRange, formatWeekday } from './scheduleLabels';
import { ShiftSlotEditor } from './ShiftSlotEditor';

const DAY_SHIFT = { start: '07:00', end: '19:00' };

/** Proposes the hours from the end of the day's last shift to the start of its first. */
function proposeSlot(slots: ShiftSlot[]): ShiftSlot {
  const start = slots.at(-1)?.end ?? DAY_SHIFT.start;
  const end = slots[0]?.start ?? DAY_SHIFT.end;
  return { ...(start === end ? DAY_SHIFT : { start, end }), staffIds: [] };
}

interface DayScheduleProps {
  departmentId: string;
  weekday: Weekday;
  shifts: Shift[];
  members: Staff[];
}

export function DaySchedule({ departmentId, weekday, shifts, members }: DayScheduleProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [dialog, setDialog] = useState<'add' | 'copy' | ShiftSlot | null>(null);
  const closeDialog = () => setDialog(null);

  const dayName = formatWeekday(weekday, language);
  const slots = getSlots(shifts, weekday);
  const uncoveredTexts = findUncoveredRanges(shifts, weekday).map(({ startMinute, endMinute }) =>
    formatTimeRange(formatTimeOfDay(startMinute), formatTimeOfDay(endMinute)),
  );

  const listOtherSlots = ({ start, end }: ShiftSlot) =>
    slots.filter((slot) => slot.start !== start || slot.end !== end);

  const listNames = ({ staffIds }: ShiftSlot) =>
    members.filter(({ id }) => staffIds.includes(id)).map(({ displayName }) => displayName);

  async function saveSlots(newSlots: ShiftSlot[], weekdays = [weekday]) {
    await saveSchedule({ departmentId, weekdays, slots: newSlots });
    showToast(t('common.saved'));
    closeDialog();
  }

  return (
    <View style={styles.day}>
      <AppText role="heading" variant="heading">
        {dayName}
      </AppText>
      {uncoveredTexts.length > 0 ? (
        <Banner
          tone="warning"
          message={t('schedule.uncovered', { ranges: uncoveredTexts.join(', ') })}
        />
      ) : (
        <Banner tone="success" message={t('schedule.covered')} />
      )}
      {slots.length > 0 && (
        <ListSection>
          {slots.map((slot) => (
            <ListRow
              key={slot.start + slot.end}
              icon={endsOnNextDay(slot) ? Moon : Sun}
              title={formatTimeRange(slot.start, slot.end)}
              subtitle={listNames(slot).join(', ')}
              trailing={endsOnNextDay(slot) && <Pill label={t('schedule.overnight')} />}
              onPress={() => setDialog(slot)}
            />
          ))}
        </ListSection>
      )}
      <ButtonRow
        buttons={[
          {
            variant: 'primary',
            icon: Plus,
            label: t('schedule.add'),
            disabled: slots.length >= MAX_SLOTS_PER_DAY,
            onPress: () => setDialog('add'),
          },
          {
            icon: Copy,
            label: t('schedule.copy'),
            disabled: slots.length === 0,
            onPress: () => setDialog('copy'),
          },
        ]}
      />
      {dialog === 'copy' && (
        <CopyDayDialog
          sourceWeekday={weekday}
          onCopy={(weekdays) => saveSlots(slots, weekdays)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'add' && (
        <ShiftSlotEditor
          dayName={dayName}
          members={members}
          initialSlot={proposeSlot(slots)}
          onSave={(slot) => saveSlots([...slots, slot])}
          onClose={closeDialog}
        />
      )}
      {dialog !== null && typeof dialog === 'object' && (
        <ShiftSlotEditor
          dayName={dayName}
          members={members}
          initialSlot={dialog}
          onSave={(slot) => saveSlots([...listOtherSlots(dialog), slot])}
          onDelete={() => saveSlots(listOtherSlots(dialog))}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ day: { gap: spacing.md } }));
