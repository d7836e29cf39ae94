import { compact } from 'es-toolkit';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAssignedRoomIds } from '../../../domain/careTeams/assignments';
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
import { useStaffSession } from '../../hooks/useSession';
import { useStaffNames } from '../../hooks/useStaffNames';
import { listRoleNames } from '../../i18n/labels';
import { buildOnShiftStaffQuery } from '../../services/staff/staff';

interface DepartmentSectionProps {
  department: Department;
  hasTitle: boolean;
  onShiftStaff: Staff[];
}

function DepartmentSection({ department, hasTitle, onShiftStaff }: DepartmentSectionProps) {
  const { t } = useTranslation();
  const { roles } = useStaffSession();
  const [endingStaffId, setEndingStaffId] = useState<string | null>(null);
  const members = onShiftStaff.filter((staff) => isOnShiftIn(staff, department.id));
  const getName = useStaffNames(members);
  const endingStaff = members.find(({ id }) => id === endingStaffId);

  function describeMember(staff: Staff): string {
    const count = listAssignedRoomIds(staff, department.id).length;
    const roleNames = listRoleNames(t, roles, staff.roleIds);
    return compact([...roleNames, count > 0 && t('assignBeds.bedCount', { count })]).join(' · ');
  }

  return (
    <>
      <ListSection title={hasTitle ? department.name : undefined}>
        {members.length === 0 && (
          <ListRow icon={Moon} tone="warning" title={t('station.roster.empty')} />
        )}
        {sortByLabel(members, getName).map((staff) => (
          <ListRow
            key={staff.id}
            leading={<Avatar name={staff.displayName} />}
            title={getName(staff)}
            subtitle={describeMember(staff)}
            trailing={
              <Button
                variant="outline"
                label={t('endShift.action')}
                accessibilityLabel={`${t('endShift.action')}: ${getName(staff)}`}
                onPress={() => setEndingStaffId(staff.id)}
              />
            }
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
