import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShiftSlot } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import { shiftSlotSchema } from '../../../domain/requests/hospital';
import { endsOnNextDay } from '../../../domain/shifts/schedule';
import { useRequestForm } from '../../hooks/useRequestForm';
import { createThemedStyles } from '../../theme';
import { FormSheet } from '../auth/FormSheet';
import { Button } from '../common/Button';
import { FormChipField } from '../common/FormChipField';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { FormTimeField } from './FormTimeField';

interface ShiftSlotEditorProps {
  dayName: string;
  initialSlot: ShiftSlot;
  members: Staff[];
  onSave: (slot: ShiftSlot) => Promise<void>;
  /** Omit for a new shift. */
  onDelete?: () => Promise<void>;
  onClose: () => void;
}

export function ShiftSlotEditor({
  dayName,
  initialSlot,
  members,
  onSave,
  onDelete,
  onClose,
}: ShiftSlotEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useRequestForm({
    schema: shiftSlotSchema,
    defaultValues: initialSlot,
    onSubmit: onSave,
  });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });

  const confirmDeletion = (deleteSlot: () => Promise<void>) =>
    runDestructiveAction(deleteSlot, {
      title: t('schedule.deleteTitle'),
      message: t('schedule.deleteMessage'),
      confirmLabel: t('common.delete'),
    });

  return (
    <FormSheet
      title={t(onDelete ? 'schedule.edit' : 'schedule.add')}
      subtitle={dayName}
      onClose={onClose}
      form={form}
      submitLabel={t(onDelete ? 'common.save' : 'common.add')}
    >
      <View style={styles.times}>
        <FormTimeField
          control={form.control}
          name="start"
          label={t('schedule.start')}
          containerStyle={styles.time}
        />
        <FormTimeField
          control={form.control}
          name="end"
          label={t('schedule.end')}
          hint={end !== '' && endsOnNextDay({ start, end }) ? t('schedule.overnight') : undefined}
          containerStyle={styles.time}
        />
      </View>
      <FormChipField
        multiple
        control={form.control}
        name="staffIds"
        label={t('schedule.staff')}
        options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      {onDelete && (
        <Button
          variant="emergencyTint"
          label={t('common.delete')}
          onPress={() => confirmDeletion(onDelete)}
        />
      )}
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { flexGrow: 1, flexBasis: sizes.touchTarget * 3 },
}));
