import { pick } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../../../domain/accounts/timeZones';
import type { DayRange } from '../../../domain/calendarDays';
import { isBefore } from '../../../domain/shifts/gaps';
import { buildWeekView, type WeekCell } from '../../../domain/shifts/weekView';
import type { DepartmentSchedule } from '../../hooks/schedule/useDepartmentSchedule';
import { useHospitalTime } from '../../hooks/schedule/useHospitalTime';
import { useStaffSession } from '../../hooks/useSession';
import { useLayoutSize } from '../../theme';
import { ButtonRow } from '../admin/ButtonRow';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { CopyDayDialog } from './CopyDayDialog';
import { GapBanner } from './GapBanner';
import { ShiftSlotEditor } from './ShiftSlotEditor';
import { WeekGrid } from './WeekGrid';
import { WeekList } from './WeekList';

export function WeekSchedule({ source, week }: { source: DepartmentSchedule; week: DayRange }) {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const now = useHospitalTime();
  const WeekLayout = useLayoutSize() === 'desktop' ? WeekGrid : WeekList;
  const [selectedCell, setSelectedCell] = useState<WeekCell | null>(null);
  const [isCopying, setIsCopying] = useState(false);
  const { schedule, members } = source;
  const view = buildWeekView(schedule, members, week);
  const hasShifts = view.rows.length > 0;

  return (
    <>
      {hasShifts ? (
        <>
          <GapBanner gaps={view.gaps.filter(({ to }) => isBefore(now, to))} />
          <WeekLayout
            view={view}
            members={members}
            today={now.day}
            onSelectCell={setSelectedCell}
          />
          <AppText variant="secondary" tone="muted">
            {t('schedule.timeZone', { timeZone: formatTimeZone(hospital.timeZone) })}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={t('schedule.emptyTitle')}
          message={t('schedule.emptyMessage')}
        />
      )}
      {schedule.weeklyShifts.length > 0 && (
        <ButtonRow
          buttons={[{ icon: Copy, label: t('schedule.copy'), onPress: () => setIsCopying(true) }]}
        />
      )}
      {isCopying && (
        <CopyDayDialog source={source} day={week.firstDay} onClose={() => setIsCopying(false)} />
      )}
      {selectedCell && (
        <ShiftSlotEditor
          source={source}
          initialDay={selectedCell.day}
          initialSlot={pick(selectedCell, ['start', 'end', 'staffIds'])}
          isNew={selectedCell.staffIds.length + selectedCell.removedStaffIds.length === 0}
          onClose={() => setSelectedCell(null)}
        />
      )}
    </>
  );
}
