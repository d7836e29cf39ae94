import { compact, memoize } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../../domain/calendarDays';
import {
  MAX_ROSTER_DAY_COUNT,
  MAX_SLOTS_PER_DAY,
  MAX_STAFF_PER_SLOT,
} from '../../../domain/requests/shifts';
import type { RosterDifference } from '../../../domain/rosters/rosterDifference';
import type { RosterProblem } from '../../../domain/rosters/rosterReading';
import { hasNameColumn } from '../../../domain/tables/nameColumns';
import type { RosterImport } from '../../hooks/imports/useRosterImport';
import { useMemberNames } from '../../hooks/schedule/useMemberNames';
import { formatDay } from '../../i18n/dateFormats';
import { formatDayRange } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { PendingState } from '../admin/PendingState';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { formatTimeRange } from '../schedule/scheduleLabels';
import { ImportPreviewList, listPreviewCounts, type PreviewItem } from './ImportPreviewList';
import { describeTableError } from './tableLabels';

const LIMITS = {
  dayCount: MAX_ROSTER_DAY_COUNT,
  slotCount: MAX_SLOTS_PER_DAY,
  staffCount: MAX_STAFF_PER_SLOT,
};

const SHIFT_TONES = { kept: 'primary', removed: 'warning', added: 'success' } as const;

export function RosterImportPreview({ rosterImport }: { rosterImport: RosterImport }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getName = useMemberNames(rosterImport.members);
  const { tableImport, sources, reading, plan, exceededLimit, dayRange, difference } = rosterImport;

  if (sources.some(({ status }) => status !== 'ready')) return <PendingState sources={sources} />;
  if (tableImport.error) {
    return <Banner tone="emergency" message={describeTableError(t, tableImport.error)} />;
  }
  if (!tableImport.table) {
    return (
      <EmptyState
        icon={ListChecks}
        tone="neutral"
        title={t('tableImport.preview')}
        message={t('rosterImport.previewEmpty')}
      />
    );
  }
  if (!hasNameColumn(tableImport.mapping)) {
    const message = t('tableImport.chooseColumn', { field: t('tableImport.nameColumns.name') });
    return <Banner tone="warning" message={message} />;
  }
  if (!reading || !plan) return <Banner tone="warning" message={t('rosterImport.noDates')} />;
  if (exceededLimit) {
    return <Banner tone="emergency" message={t(`rosterImport.${exceededLimit}`, LIMITS)} />;
  }

  const formatShiftDay = memoize((day: Day) => formatDay(day, 'shortWeekdayAndDate', language));
  const createProblemItem = (problem: RosterProblem, index: number): PreviewItem => ({
    key: index,
    title: problem.name,
    subtitle: compact([t('tableImport.row', { number: problem.rowNumber }), problem.value]).join(
      ' · ',
    ),
    statusLabel: t(`rosterImport.problems.${problem.kind}`),
    tone: 'emergency',
  });
  function listShiftItems(
    status: keyof typeof SHIFT_TONES,
    shifts: RosterDifference['addedShifts'] = [],
  ) {
    const statusLabel = t(`rosterImport.${status}`);
    return shifts.map((shift, index): PreviewItem => ({
      key: `${status}-${index}`,
      title: getName(shift.staffId),
      subtitle: `${formatShiftDay(shift.day)} · ${formatTimeRange(shift)}`,
      statusLabel,
      tone: SHIFT_TONES[status],
    }));
  }

  const items = [
    ...plan.problems.map(createProblemItem),
    ...listShiftItems('removed', difference?.removedShifts),
    ...listShiftItems('kept', difference?.keptShifts),
    ...listShiftItems('added', difference?.addedShifts),
  ];
  const counts = listPreviewCounts(t, items);
  if (!difference || !dayRange) {
    return (
      <>
        <Banner
          tone="warning"
          message={t(
            rosterImport.hasOpenQuestion ? 'rosterImport.answerFirst' : 'rosterImport.noShifts',
          )}
        />
        {items.length > 0 && <ImportPreviewList counts={counts.slice(0, 1)} items={items} />}
      </>
    );
  }

  const { shiftCount, addedShifts, removedShifts, keptShifts } = difference;
  const unchangedCount = shiftCount - addedShifts.length;
  if (removedShifts.length > 0) {
    const label = t('rosterImport.removedCount', { number: removedShifts.length });
    counts.push({ tone: 'warning', label });
  }
  if (keptShifts.length > 0) {
    const label = t('rosterImport.keptCount', { number: keptShifts.length });
    counts.push({ tone: 'primary', label });
  }
  if (unchangedCount > 0) {
    counts.push({
      tone: 'neutral',
      label: t('tableImport.skippedCount', { number: unchangedCount }),
    });
  }
  return (
    <ImportPreviewList counts={counts} items={items}>
      <Banner
        tone="primary"
        title={formatDayRange(dayRange, language)}
        message={compact([
          t('rosterImport.summary', { number: shiftCount }),
          keptShifts.length > 0 && t('rosterImport.keptSummary', { number: keptShifts.length }),
        ]).join(' ')}
      />
    </ImportPreviewList>
  );
}
