import { range } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { addCalendarDays, type DayRange } from '../../../domain/calendarDays';
import { useToday } from '../../hooks/reports/useReportFilters';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import type { HistoryFilter } from '../../services/reports/history';
import { useIsCompactLayout } from '../../theme';
import { Chip } from '../common/Chip';
import { BedChip } from './BedChip';
import { DayRangeChip } from './DayRangeChip';
import { FilterRow } from './FilterRow';
import { CallTypeChip, DepartmentChip } from './SelectChip';

/** Today and the week before it, so that "last Tuesday" is always one tap. */
const PRESET_DAY_COUNT = 8;

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // The bar is pinned, so in large text its wrapped chips would leave no room for the list.
  const isCompact = useIsCompactLayout();
  const today = useToday();
  const dayPresets = range(PRESET_DAY_COUNT)
    .map((dayCount) => addCalendarDays(today, -dayCount))
    .map((day) => ({
      label: formatDay(day, 'shortWeekdayAndDate', language),
      range: { firstDay: day, lastDay: day },
    }));
  return (
    <FilterRow scrolls={isCompact}>
      <DepartmentChip
        value={filter.departmentId}
        onChange={(departmentId) => onChange({ ...filter, departmentId, room: null })}
      />
      <BedChip filter={filter} onChange={onChange} />
      <DayRangeChip<DayRange | null>
        presets={[{ label: t('activityLog.anyDate'), range: null }, ...dayPresets]}
        value={filter.range}
        onChange={(dayRange) => onChange({ ...filter, range: dayRange })}
      />
      <CallTypeChip value={filter.type} onChange={(type) => onChange({ ...filter, type })} />
      <Chip
        role="checkbox"
        label={t('reports.overTarget')}
        icon={filter.isOverTarget ? Check : undefined}
        selected={filter.isOverTarget}
        onPress={() => onChange({ ...filter, isOverTarget: !filter.isOverTarget })}
      />
    </FilterRow>
  );
}
