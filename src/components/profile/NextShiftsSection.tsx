import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../../../domain/accounts/timeZones';
import { useNextShifts } from '../../hooks/schedule/useNextShifts';
import { useStaffSession } from '../../hooks/useSession';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { ListSkeleton } from '../common/ListSkeleton';
import { formatTimeRange, getShiftIcon } from '../schedule/scheduleLabels';

const MAX_SHIFT_COUNT = 5;

export function NextShiftsSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital, departments, staff } = useStaffSession();
  const shifts = useNextShifts();
  if (shifts.status === 'loading') return <ListSkeleton rowCount={1} />;

  const findDepartmentName = (departmentId: string) =>
    staff.departmentIds.length > 1 && departments.find(({ id }) => id === departmentId)?.name;
  const nextShifts = shifts.data?.slice(0, MAX_SHIFT_COUNT) ?? [];
  const timeZone = formatTimeZone(hospital.timeZone);

  return (
    <ListSection
      title={t('schedule.nextShifts')}
      footnote={nextShifts.length > 0 ? t('schedule.timeZone', { timeZone }) : undefined}
    >
      {shifts.status === 'error' && (
        <ListRow
          icon={RotateCw}
          tone="warning"
          title={t('schedule.nextShiftsFailed')}
          subtitle={t('common.retry')}
          onPress={shifts.retry}
        />
      )}
      {shifts.data?.length === 0 && (
        <ListRow icon={CalendarDays} tone="neutral" title={t('schedule.noNextShifts')} />
      )}
      {nextShifts.map((shift) => (
        <ListRow
          key={[shift.day, shift.start, shift.end, shift.departmentId].join()}
          icon={getShiftIcon(shift)}
          title={formatDay(shift.day, 'longWeekdayAndDate', language)}
          subtitle={compact([formatTimeRange(shift), findDepartmentName(shift.departmentId)]).join(
            ' · ',
          )}
        />
      ))}
    </ListSection>
  );
}
