import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createImportPreview } from '../../../domain/rooms/importPreview';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Columns } from '../../components/admin/Columns';
import { ImportPreviewList } from '../../components/admin/ImportPreviewList';
import { PendingState } from '../../components/admin/PendingState';
import { RoomSourceFields } from '../../components/admin/RoomSourceFields';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { importRooms } from '../../services/admin/rooms';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { SelectField } from '../../components/common/SelectField';
import { showToast } from '../../services/feedback/toast';
import { useRooms } from '../../hooks/admin/useAdminData';
import { SOURCE_KINDS, useRoomSource } from '../../hooks/admin/useRoomSource';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';

export function RoomImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'AdminRoomImport'>();
  const { departments } = useStaffSession();
  const { departmentOptions } = useAssignmentOptions();
  const rooms = useRooms();
  const [departmentId, setDepartmentId] = useState(params?.departmentId);
  const [isImported, setIsImported] = useState(false);
  const department = departments.find(({ id }) => id === departmentId) ?? departments[0];

  // A range names no department, so it needs one to exist.
  const sourceKinds = SOURCE_KINDS.filter((kind) => department || kind !== 'range');
  const sourceState = useRoomSource(department && params?.source !== 'file' ? 'range' : 'file');
  const { input, headings, source } = sourceState;
  const table = source?.error === null ? source : null;
  const preview = useMemo(
    () =>
      table &&
      rooms.data &&
      createImportPreview(table.rows, department?.name ?? '', { departments, rooms: rooms.data }),
    [table, department, departments, rooms.data],
  );
  const newRows = preview?.newRows ?? [];
  const needsDepartment = input.kind === 'range' || table?.rows[0]?.departmentName === null;

  // Leaving waits for a render, in which the confirmation is switched off.
  useLeaveConfirmation(newRows.length > 0 && !isImported);
  const showRooms = useEffectEvent(() => {
    if (department && needsDepartment)
      navigation.popTo('AdminRooms', { departmentId: department.id });
    else navigation.popTo('AdminDepartments');
  });
  useEffect(() => {
    if (isImported) showRooms();
  }, [isImported]);

  async function submitImport() {
    const rows = newRows.map(({ departmentName, label }) => ({ departmentName, label }));
    const { createdRoomCount } = await importRooms({ rows });
    showToast(t('roomImport.added', { count: createdRoomCount }));
    // Rows with errors stay on screen until the administrator has dealt with them.
    if (preview?.errorRows.length === 0) setIsImported(true);
  }

  function renderPreview() {
    if (rooms.status !== 'ready') return <PendingState sources={[rooms]} />;
    if (source?.error) {
      const message = t(`roomImport.sourceErrors.${source.error.code}`, {
        ...headings,
        value: 'value' in source.error ? source.error.value : '',
      });
      return <Banner tone="emergency" message={message} />;
    }
    if (table && preview) {
      return (
        <ImportPreviewList
          preview={preview}
          ignoredHeadings={table.ignoredHeadings}
          showRowNumbers={input.kind !== 'range'}
        />
      );
    }
    return (
      <EmptyState
        icon={ListChecks}
        tone="neutral"
        title={t('roomImport.preview')}
        message={t('roomImport.previewEmpty')}
      />
    );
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
      <ChipGroup
        accessibilityLabel={t('roomImport.source')}
        options={sourceKinds.map((kind) => ({
          value: kind,
          label: t(`roomImport.sources.${kind}`),
        }))}
        value={input.kind}
        onChange={(kind) => sourceState.updateInput({ kind })}
      />
      <Columns>
        <Card>
          <RoomSourceFields {...sourceState} />
          {department && needsDepartment && (
            <SelectField
              label={t('common.department')}
              options={departmentOptions}
              value={department.id}
              onChange={setDepartmentId}
            />
          )}
        </Card>
        {renderPreview()}
      </Columns>
    </AdminLayout>
  );
}
