import { compact } from 'es-toolkit';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAssignedRoomIds } from '../../../domain/careTeams/assignments';
import { isOnBreak } from '../../../domain/careTeams/breaks';
import type { Department } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import { sortByLabel } from '../../../domain/text';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { PendingState } from '../../components/admin/PendingState';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { EndShiftSheet } from '../../components/shifts/EndShiftSheet';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useServerTime } from '../../hooks/useServerTime';
import { useStaffSession } from '../../hooks/useSession';
import { useStaffNames } from '../../hooks/useStaffNames';
import { formatDate } from '../../i18n/dateFormats';
import { listRoleNames } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { buildOnShiftStaffQuery } from '../../services/staff/staff';

interface MemberRowProps {
  staff: Staff;
  name: string;
  departmentId: string;
  onEndShift: () => void;
}

function MemberRow({ staff, name, departmentId, onEndShift }: MemberRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { roles, hospital } = useStaffSession();
  const breakEndsAt = useServerTime((now) => isOnBreak(staff, now)) ? staff.breakEndsAt : null;
  const bedCount = listAssignedRoomIds(staff, departmentId).length;
  const details = compact([
    ...listRoleNames(t, roles, staff.roleIds),
    bedCount > 0 && t('assignBeds.bedCount', { count: bedCount }),
    breakEndsAt &&
      t('shiftStatus.onBreak', {
        time: formatDate(breakEndsAt, 'time', language, hospital.timeZone),
      }),
  ]);
  return (
    <ListRow
      leading={<Avatar name={staff.displayName} tone={breakEndsAt ? 'warning' : 'success'} />}
      title={name}
      subtitle={details.join(' · ')}
      trailing={
        <Button
          variant="outline"
          label={t('endShift.action')}
          accessibilityLabel={`${t('endShift.action')}: ${name}`}
          onPress={onEndShift}
        />
      }
    />
  );
}

interface DepartmentSectionProps {
  department: Department;
  hasTitle: boolean;
  onShiftStaff: Staff[];
}

function DepartmentSection({ department, hasTitle, onShiftStaff }: DepartmentSectionProps) {
  const { t } = useTranslation();
  const [endingStaffId, setEndingStaffId] = useState<string | null>(null);
  const members = onShiftStaff.filter((staff) => isOnShiftIn(staff, department.id));
  const getName = useStaffNames(members);
  const endingStaff = members.find(({ id }) => id === endingStaffId);

  return (
    <>
      <ListSection title={hasTitle ? department.name : undefined}>
        {members.length === 0 && (
          <ListRow icon={Moon} tone="warning" title={t('station.roster.empty')} />
        )}
        {sortByLabel(members, getName).map((staff) => (
          <MemberRow
            key={staff.id}
            staff={staff}
            name={getName(staff)}
            departmentId={department.id}
            onEndShift={() => setEndingStaffId(staff.id)}
          />
        ))}
      </ListSection>
      {endingStaff && (
        <EndShiftSheet
          staff={endingStaff}
          departmentId={department.id}
          onClose={() => setEndingStaffId(null)}
        />
      )}
    </>
  );
}

export function OnShiftScreen() {
  const { hospital } = useStaffSession();
  const departments = useManagedDepartments();
  const staff = useLiveQuery(buildOnShiftStaffQuery(hospital.id));
  return (
    <AdminLayout section="OnShift" maxWidth="medium">
      {staff.status === 'ready' ? (
        departments.map((department) => (
          <DepartmentSection
            key={department.id}
            department={department}
            hasTitle={departments.length > 1}
            onShiftStaff={staff.data}
          />
        ))
      ) : (
        <PendingState sources={[staff]} />
      )}
    </AdminLayout>
  );
}
