import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDay } from '../../../domain/calendarDays';
import type { Department } from '../../../domain/model/hospital';
import { getWeek } from '../../../domain/shifts/schedule';
import { getWeekDataRange } from '../../../domain/shifts/weekView';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { PendingState } from '../../components/admin/PendingState';
import { useSectionNavigation } from '../../components/admin/useSectionNavigation';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { SelectField } from '../../components/common/SelectField';
import { ShiftSlotEditor } from '../../components/schedule/ShiftSlotEditor';
import { WeekSchedule } from '../../components/schedule/WeekSchedule';
import { WeekStepper } from '../../components/schedule/WeekStepper';
import { useAppNavigation, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useDepartmentSchedule } from '../../hooks/schedule/useDepartmentSchedule';
import { useHospitalTime } from '../../hooks/schedule/useHospitalTime';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useSelectedDepartment } from '../../hooks/useSelectedDepartment';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles, useLayoutSize } from '../../theme';

const NEW_SLOT = { start: '07:00', end: '19:00', staffIds: [] };

interface DepartmentShiftsProps {
  departments: Department[];
  departmentId: string;
  initialDay?: string;
  onSelectDepartment: (departmentId: string) => void;
}

function DepartmentShifts({
  departments,
  departmentId,
  initialDay = '',
  onSelectDepartment,
}: DepartmentShiftsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { staff } = useStaffSession();
  const { switchSection } = useSectionNavigation();
  const layoutSize = useLayoutSize();
  const isPhone = layoutSize === 'phone';
  const isDesktop = layoutSize === 'desktop';
  const today = useHospitalTime().day;
  const [week, setWeek] = useState(getWeek(isDay(initialDay) ? initialDay : today));
  const source = useDepartmentSchedule(departmentId, getWeekDataRange(week));
  const [isAdding, setIsAdding] = useState(false);
  const hasMembers = source.status === 'ready' && source.data.members.length > 0;
  const lacksMembers = source.status === 'ready' && !hasMembers;
  const controlStyle = isPhone ? styles.phoneControl : styles.control;
  const addAction = {
    icon: Plus,
    label: t('schedule.add'),
    disabled: !hasMembers,
    onPress: () => setIsAdding(true),
  };
  const importButton = !lacksMembers && (
    <Button
      variant="outline"
      icon={FileUp}
      label={t('rosterImport.title')}
      disabled={!hasMembers}
      onPress={() => navigation.navigate('AdminRosterImport', { departmentId })}
    />
  );

  return (
    <AdminLayout
      section="AdminShifts"
      trailing={isDesktop && importButton}
      action={lacksMembers ? undefined : addAction}
    >
      <View style={styles.toolbar}>
        {departments.length > 1 && (
          <SelectField
            label={t('common.department')}
            options={departments.map(({ id, name }) => ({ value: id, label: name }))}
            value={departmentId}
            onChange={onSelectDepartment}
            containerStyle={controlStyle}
          />
        )}
        {!lacksMembers && <WeekStepper week={week} onChange={setWeek} style={controlStyle} />}
        {!isDesktop && <View style={isPhone && styles.phoneControl}>{importButton}</View>}
      </View>
      {source.status !== 'ready' && <PendingState sources={[source]} />}
      {lacksMembers && (
        <EmptyState
          icon={Users}
          title={t('schedule.noStaffTitle')}
          message={t('schedule.noStaff')}
          action={
            staff.isAdmin
              ? {
                  icon: Users,
                  label: t('admin.sections.AdminStaff.title'),
                  onPress: () => switchSection('AdminStaff'),
                }
              : undefined
          }
        />
      )}
      {hasMembers && <WeekSchedule source={source.data} week={week} />}
      {hasMembers && isAdding && (
        <ShiftSlotEditor
          isNew
          source={source.data}
          initialDay={week.firstDay <= today && today <= week.lastDay ? today : week.firstDay}
          initialSlot={NEW_SLOT}
          onClose={() => setIsAdding(false)}
        />
      )}
    </AdminLayout>
  );
}

export function ShiftsScreen() {
  const { t } = useTranslation();
  const { switchSection } = useSectionNavigation();
  const params = useRouteParams<'AdminShifts'>();
  const departments = useManagedDepartments();
  const { department, selectDepartment } = useSelectedDepartment(departments);

  return department ? (
    <DepartmentShifts
      key={params?.day}
      departments={departments}
      departmentId={department.id}
      initialDay={params?.day}
      onSelectDepartment={selectDepartment}
    />
  ) : (
    <AdminLayout section="AdminShifts">
      <EmptyState
        icon={CalendarDays}
        title={t('departments.emptyTitle')}
        action={{
          icon: Plus,
          label: t('departments.add'),
          onPress: () => switchSection('AdminDepartments'),
        }}
      />
    </AdminLayout>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
  control: { width: sizes.touchTarget * 6 },
  phoneControl: { width: '100%' },
}));
