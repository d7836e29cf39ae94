import { useTranslation } from 'react-i18next';
import type { DayRange } from '../../../domain/calendarDays';
import { getMonthRange, getRecentRange } from '../../../domain/reports/periods';
import type { ReportScope } from '../../../domain/reports/report';
import { useToday } from '../../hooks/reports/useReportFilters';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { DayRangeChip } from './DayRangeChip';
import { FilterRow } from './FilterRow';
import { CallTypeChip, DepartmentChip } from './SelectChip';

interface ReportFilterBarProps {
  scope: ReportScope;
  onChange: (scope: ReportScope) => void;
}

export function ReportFilterBar({ scope, onChange }: ReportFilterBarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const lastMonths = [getMonthRange(today, -1), getMonthRange(today, -2)];
  const presets = [
    { label: t('reports.last7Days'), range: getRecentRange(today, 7) },
    { label: t('reports.last30Days'), range: getRecentRange(today, 30) },
    ...lastMonths.map((range) => ({ label: formatDay(range.firstDay, 'month', language), range })),
    {
      label: t('reports.last12Months'),
      range: { ...getMonthRange(today), firstDay: getMonthRange(today, -11).firstDay },
    },
  ];
  return (
    <FilterRow>
      <DepartmentChip
        value={scope.departmentId}
        onChange={(departmentId) => onChange({ ...scope, departmentId })}
      />
      <DayRangeChip<DayRange>
        presets={presets}
        value={scope.range}
        onChange={(range) => onChange({ ...scope, range })}
      />
      <CallTypeChip value={scope.type} onChange={(type) => onChange({ ...scope, type })} />
    </FilterRow>
  );
}
