import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, DayRange } from '../../../domain/calendarDays';
import { isValidReportRange } from '../../../domain/reports/periods';
import { formatDayRange } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { DayField } from '../common/DayField';
import { SheetChip } from './SelectChip';

/** `Preset` includes null where a preset may select every date. */
interface DayRangeProps<Preset extends DayRange | null> {
  presets: { label: string; range: Preset }[];
  value: Preset | DayRange;
  onChange: (range: Preset | DayRange) => void;
}

function findPresetLabel<Preset extends DayRange | null>({
  presets,
  value,
}: DayRangeProps<Preset>) {
  return presets.find(({ range }) => isEqual(range, value))?.label ?? null;
}

function DayRangeFields<Preset extends DayRange | null>(props: DayRangeProps<Preset>) {
  const { presets, value, onChange } = props;
  const { t } = useTranslation();
  const [firstDay, setFirstDay] = useState<Day | null>(value?.firstDay ?? null);
  const [lastDay, setLastDay] = useState<Day | null>(value?.lastDay ?? null);
  // Without a last day, the first one is the whole range.
  const range = firstDay === null ? null : { firstDay, lastDay: lastDay ?? firstDay };
  const isInvalid = range !== null && !isValidReportRange(range);
  const isReversed = range !== null && range.lastDay < range.firstDay;
  const errorText = t(isReversed ? 'activityLog.rangeReversed' : 'reports.rangeTooLong');

  return (
    <>
      <ChipGroup
        accessibilityLabel={t('reports.dates')}
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={findPresetLabel(props)}
        onChange={(label) => {
          const preset = presets.find((candidate) => candidate.label === label);
          if (preset) onChange(preset.range);
        }}
      />
      <DayField label={t('activityLog.from')} value={firstDay} onChange={setFirstDay} />
      <DayField
        label={t('activityLog.to')}
        value={lastDay}
        error={isInvalid ? errorText : undefined}
        onChange={setLastDay}
      />
      <Button
        size="large"
        label={t('common.done')}
        disabled={range === null || isInvalid}
        onPress={() => range && onChange(range)}
      />
    </>
  );
}

export function DayRangeChip<Preset extends DayRange | null>(props: DayRangeProps<Preset>) {
  const { value, onChange } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SheetChip
      title={t('reports.dates')}
      label={findPresetLabel(props) ?? (value ? formatDayRange(value, language) : '')}
      selected={value !== null}
      renderContent={(closeSheet) => (
        <DayRangeFields
          {...props}
          onChange={(range) => {
            onChange(range);
            closeSheet();
          }}
        />
      )}
    />
  );
}
