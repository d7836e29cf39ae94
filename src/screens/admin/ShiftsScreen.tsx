import { getISODay } from 'date-fns/getISODay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../../../domain/accounts/timeZones';
import type { Weekday } from '../../../domain/model/shift';
import { sortByLabel } from '../../../domain/text';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Columns } from '../../components/admin/Columns';
import { DaySchedule } from '../../components/admin/DaySchedule';
import { PendingState } from '../../components/admin/PendingState';
import { useSectionNavigation } from '../../components/admin/useSectionNavigation';
import { WeekStrip } from '../../components/admin/WeekStrip';
import { EmptyState } from '../../components/common/EmptyState';
import { SelectField } from '../../components/common/SelectField';
import { useActiveStaff, useShifts } from '../../hooks/admin/useAdminData';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles, useLayoutSize } from '../../theme';

function DepartmentSchedule({ departmentId }: { departmentId: string }) {
  const { t } = useTranslation();
  const { switchSection } = useSectionNavigation();
  const allShifts = useShifts(departmentId);
  const staff = useActiveStaff();
  const [weekday, setWeekday] = useState(() => getISODay(new Date()) as Weekday);

  if (allShifts.status !== 'ready' || staff.status !== 'ready') {
    return <PendingState sources={[allShifts, staff]} />;
  }
  const members = sortByLabel(
    staff.data.filter((member) => member.departmentIds.includes(departmentId)),
    (member) => member.displayName,
  );
  if (members.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('schedule.noStaffTitle')}
        message={t('schedule.noStaff')}
        action={{
          icon: Users,
          label: t('admin.sections.AdminStaff.title'),
          onPress: () => switchSection('AdminStaff'),
        }}
      />
    );
  }

  // A shift of someone who was deactivated or has left the department covers nothing.
  const shifts = allShifts.data.filter(({ staffId }) => members.some(({ id }) => id === staffId));
  return (
    <Columns>
      <WeekStrip shifts={shifts} selectedWeekday={weekday} onSelect={setWeekday} />
      <DaySchedule
        departmentId={departmentId}
        weekday={weekday}
        shifts={shifts}
        members={members}
      />
    </Columns>
  );
}

export function ShiftsScreen() {
  const { t } = useTranslation();
  const { hospital, departments } = useStaffSession();
  const { departmentOptions } = useAssignmentOptions();
  const { switchSection } = useSectionNavigation();
  const styles = useStyles();
  const isDesktop = useLayoutSize() === 'desktop';
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const department = departments.find(({ id }) => id === departmentId) ?? departments[0];

  return (
    <AdminLayout section="AdminShifts">
      {department ? (
        <>
          <SelectField
            label={t('common.department')}
            hint={t('schedule.timeZone', { timeZone: formatTimeZone(hospital.timeZone) })}
            options={departmentOptions}
            value={department.id}
            onChange={setDepartmentId}
            containerStyle={isDesktop && styles.firstColumn}
          />
          <DepartmentSchedule departmentId={department.id} />
        </>
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={t('departments.emptyTitle')}
          action={{
            icon: Plus,
            label: t('departments.add'),
            onPress: () => switchSection('AdminDepartments'),
          }}
        />
      )}
    </AdminLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  firstColumn: { width: '50%', paddingEnd: spacing.md },
}));
