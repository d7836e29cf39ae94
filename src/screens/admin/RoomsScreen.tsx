import BedSingle from 'lucide-react-native/icons/bed-single';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Department, Room } from '../../../domain/model/hospital';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { ButtonRow } from '../../components/admin/ButtonRow';
import { DepartmentEditor } from '../../components/admin/DepartmentEditor';
import { NewRoomEditor } from '../../components/admin/NewRoomEditor';
import { PendingState } from '../../components/admin/PendingState';
import { RoomEditor } from '../../components/admin/RoomEditor';
import { RoomList } from '../../components/admin/RoomList';
import { useSectionNavigation } from '../../components/admin/useSectionNavigation';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { useRooms } from '../../hooks/admin/useAdminData';
import { useStaffSession } from '../../hooks/useSession';
import {
  useAppNavigation,
  useGoBack,
  useRouteParams,
} from '../../hooks/navigation/useAppNavigation';

interface RoomsContentProps {
  rooms: Room[];
  departmentId: string;
  isDepartmentActive: boolean;
  onSelect: (roomId: string) => void;
}

/** Takes the department's fields, because every change of a room also replaces the department. */
const RoomsContent = memo(function RoomsContent({
  rooms,
  departmentId,
  isDepartmentActive,
  onSelect,
}: RoomsContentProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importButton = {
    icon: FileUp,
    label: t('roomImport.title'),
    onPress: () => navigation.navigate('AdminRoomImport', { departmentId }),
  };
  const printButton = {
    icon: Printer,
    label: t('qrSheets.printAll'),
    disabled: !isDepartmentActive,
    onPress: () => navigation.navigate('AdminQrSheets', { departmentId }),
  };
  const inactiveBanner = !isDepartmentActive && (
    <Banner tone="warning" message={t('departments.inactiveNotice')} />
  );

  if (rooms.length === 0) {
    return (
      <>
        {inactiveBanner}
        <EmptyState
          icon={BedSingle}
          title={t('rooms.emptyTitle')}
          message={t('rooms.emptyMessage')}
          action={{ ...importButton, variant: 'outline' }}
        />
      </>
    );
  }
  return (
    <RoomList
      rooms={rooms}
      onSelect={onSelect}
      header={
        <>
          {inactiveBanner}
          <ButtonRow buttons={[importButton, printButton]} />
        </>
      }
    />
  );
});

function DepartmentRooms({ department }: { department: Department }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const roomQuery = useRooms(department.id);
  const [openEditor, setOpenEditor] = useState<'department' | 'newRoom' | null>(null);
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);

  const rooms = roomQuery.data;
  const selectedRoom = rooms?.find((room) => room.id === selectedRoomId);
  const hasRooms = rooms !== undefined && rooms.length > 0;

  function printRoom(roomId: string) {
    setSelectedRoomId(null);
    navigation.navigate('AdminQrSheets', { roomId });
  }

  // The editors sit outside the layout, which remounts its content when the first room appears.
  return (
    <>
      <AdminLayout
        section="AdminDepartments"
        isSubpage
        title={department.name}
        subtitle={rooms && t('departments.roomCount', { count: rooms.length })}
        scrollable={!hasRooms}
        padded={!hasRooms}
        trailing={
          <IconButton
            icon={Pencil}
            accessibilityLabel={t('departments.edit')}
            onPress={() => setOpenEditor('department')}
          />
        }
        action={{ icon: Plus, label: t('rooms.add'), onPress: () => setOpenEditor('newRoom') }}
      >
        {rooms === undefined && <PendingState sources={[roomQuery]} />}
        {rooms && (
          <RoomsContent
            rooms={rooms}
            departmentId={department.id}
            isDepartmentActive={department.active}
            onSelect={setSelectedRoomId}
          />
        )}
      </AdminLayout>
      {openEditor === 'department' && (
        <DepartmentEditor
          department={department}
          onClose={() => setOpenEditor(null)}
          onDeleted={goBack}
        />
      )}
      {openEditor === 'newRoom' && (
        <NewRoomEditor department={department} onClose={() => setOpenEditor(null)} />
      )}
      {selectedRoom && (
        <RoomEditor
          room={selectedRoom}
          onClose={() => setSelectedRoomId(null)}
          onPrint={() => printRoom(selectedRoom.id)}
        />
      )}
    </>
  );
}

export function RoomsScreen() {
  const { t } = useTranslation();
  const { switchSection } = useSectionNavigation();
  const { departmentId } = useRouteParams<'AdminRooms'>();
  const department = useStaffSession().departments.find(({ id }) => id === departmentId);
  if (department) return <DepartmentRooms department={department} />;
  return (
    <AdminLayout section="AdminDepartments" isSubpage>
      <EmptyState
        icon={DoorOpen}
        tone="neutral"
        title={t('errors.not_found')}
        action={{
          label: t('qrSheets.allDepartments'),
          onPress: () => switchSection('AdminDepartments'),
        }}
      />
    </AdminLayout>
  );
}
