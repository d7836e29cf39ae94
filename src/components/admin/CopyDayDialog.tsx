import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS, type Weekday } from '../../../domain/model/shift';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { formatWeekday } from './scheduleLabels';

interface CopyDayDialogProps {
  sourceWeekday: Weekday;
  onCopy: (weekdays: Weekday[]) => Promise<void>;
  onClose: () => void;
}

export function CopyDayDialog({ sourceWeekday, onCopy, onClose }: CopyDayDialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedValues, setSelectedValues] = useState<string[]>([]);
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== sourceWeekday);
  const selectedWeekdays = otherWeekdays.filter((weekday) =>
    selectedValues.includes(String(weekday)),
  );

  return (
    <BottomSheet
      title={t('schedule.copy')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('schedule.copySubmit')}
          disabled={selectedWeekdays.length === 0}
          onPress={() => runWithErrorToast(() => onCopy(selectedWeekdays))}
        />
      }
    >
      <AppText tone="muted">
        {t('schedule.copyHint', { day: formatWeekday(sourceWeekday, language) })}
      </AppText>
      <MultiChipGroup
        accessibilityLabel={t('schedule.week')}
        options={otherWeekdays.map((weekday) => ({
          value: String(weekday),
          label: formatWeekday(weekday, language),
        }))}
        values={selectedValues}
        onChange={setSelectedValues}
      />
    </BottomSheet>
  );
}
