import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { ButtonRow } from '../../components/admin/ButtonRow';
import { DepartmentEditor } from '../../components/admin/DepartmentEditor';
import { PendingState } from '../../components/admin/PendingState';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Pill } from '../../components/common/Pill';
import { useRoomCounts } from '../../hooks/admin/useAdminData';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';

function DepartmentList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { departments } = useStaffSession();
  const roomCountRequest = useRoomCounts();
  const roomCounts = roomCountRequest.latestData;
  const importButton = {
    icon: FileUp,
    label: t('roomImport.title'),
    onPress: () => navigation.navigate('AdminRoomImport', { source: 'file' }),
  };

  if (roomCounts === undefined) return <PendingState sources={[roomCountRequest]} />;
  if (departments.length === 0) {
    return (
      <EmptyState
        icon={DoorOpen}
        title={t('departments.emptyTitle')}
        message={t('departments.emptyMessage')}
        action={{ ...importButton, variant: 'outline' }}
      />
    );
  }

  return (
    <>
      <ButtonRow
        buttons={[
          importButton,
          {
            icon: Printer,
            label: t('qrSheets.printAll'),
            disabled: ![...roomCounts.values()].some((count) => count > 0),
            onPress: () => navigation.navigate('AdminQrSheets'),
          },
        ]}
      />
      <ListSection>
        {departments.map(({ id, name, active }) => (
          <ListRow
            key={id}
            icon={Building}
            tone={active ? 'primary' : 'neutral'}
            title={name}
            subtitle={t('departments.roomCount', { count: roomCounts.get(id) ?? 0 })}
            trailing={active ? null : <Pill label={t('admin.inactive')} />}
            onPress={() => navigation.navigate('AdminRooms', { departmentId: id })}
          />
        ))}
      </ListSection>
    </>
  );
}

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <AdminLayout
      section="AdminDepartments"
      action={{ icon: Plus, label: t('departments.add'), onPress: () => setIsAdding(true) }}
    >
      <DepartmentList />
      {isAdding && (
        <DepartmentEditor
          onClose={() => setIsAdding(false)}
          onCreated={(departmentId) => navigation.navigate('AdminRooms', { departmentId })}
        />
      )}
    </AdminLayout>
  );
}
