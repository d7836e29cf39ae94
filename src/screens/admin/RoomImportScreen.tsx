import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ColumnMappingCard } from '../../components/imports/ColumnMappingCard';
import { DepartmentForAllField } from '../../components/imports/DepartmentForAllField';
import { ImportColumns } from '../../components/imports/ImportColumns';
import { RoomImportPreview } from '../../components/imports/RoomImportPreview';
import { RoomQuestionFields } from '../../components/imports/RoomQuestionFields';
import { RoomRangeFields } from '../../components/imports/RoomRangeFields';
import { TableSourceFields } from '../../components/imports/TableSourceFields';
import { useRoomImport, type RoomSourceKind } from '../../hooks/imports/useRoomImport';
import { TABLE_SOURCE_KINDS } from '../../hooks/imports/useTableImport';
import { useAppNavigation, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { useStaffSession } from '../../hooks/useSession';
import { importRooms } from '../../services/admin/rooms';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';

export function RoomImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'AdminRoomImport'>();
  const { departments } = useStaffSession();
  const initialDepartment =
    departments.find(({ id }) => id === params?.departmentId) ?? departments[0];
  const [kind, setKind] = useState<RoomSourceKind>(
    initialDepartment && params?.source !== 'file' ? 'range' : 'file',
  );
  const [isImported, setIsImported] = useState(false);
  const roomImport = useRoomImport(kind, initialDepartment?.name ?? '');
  const { tableImport, preview, needsDepartment, departmentName } = roomImport;
  const newRows = preview?.newRows ?? [];

  // Leaving waits for a render, in which the confirmation is switched off.
  useLeaveConfirmation(newRows.length > 0 && !isImported);
  const showRooms = useEffectEvent(() => {
    const department = needsDepartment && departments.find(({ name }) => name === departmentName);
    if (department) navigation.popTo('AdminRooms', { departmentId: department.id });
    else navigation.popTo('AdminDepartments');
  });
  useEffect(() => {
    if (isImported) showRooms();
  }, [isImported]);

  async function submitImport() {
    const rows = newRows.map((row) => ({ departmentName: row.departmentName, label: row.label }));
    const { createdRoomCount } = await importRooms({ rows });
    showToast(t('roomImport.added', { count: createdRoomCount }));
    // Rows with errors stay on screen until the administrator has dealt with them.
    if (preview?.errorRows.length === 0) setIsImported(true);
  }

  return (
    <AdminLayout
      section="AdminDepartments"
      isSubpage
      title={t('roomImport.title')}
      action={{
        label:
          newRows.length > 0 ? t('roomImport.submit', { count: newRows.length }) : t('common.add'),
        disabled: newRows.length === 0,
        onPress: () => runWithErrorToast(submitImport),
      }}
    >
      <ChipGroup<RoomSourceKind>
        accessibilityLabel={t('roomImport.source')}
        options={[
          { value: 'range', label: t('roomImport.sources.range') },
          ...TABLE_SOURCE_KINDS.map((value) => ({
            value,
            label: t(`tableImport.sources.${value}`),
          })),
        ]}
        value={kind}
        onChange={setKind}
      />
      <ImportColumns
        source={
          <Card>
            {kind === 'range' ? (
              <RoomRangeFields range={roomImport.range} onChange={roomImport.setRange} />
            ) : (
              <TableSourceFields
                tableImport={tableImport}
                fileHint={t('roomImport.fileHint', roomImport.labels)}
                pasteHint={t('roomImport.pasteHint')}
              />
            )}
            {needsDepartment && (
              <DepartmentForAllField
                label={t(kind === 'range' ? 'common.department' : 'tableImport.departmentForAll')}
                departmentName={departmentName}
                onChange={roomImport.setDepartmentName}
              />
            )}
          </Card>
        }
        mapping={
          kind !== 'range' && (
            <ColumnMappingCard tableImport={tableImport}>
              <RoomQuestionFields roomImport={roomImport} />
            </ColumnMappingCard>
          )
        }
        preview={<RoomImportPreview roomImport={roomImport} />}
      />
    </AdminLayout>
  );
}
