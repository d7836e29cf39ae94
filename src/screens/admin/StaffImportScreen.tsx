import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isNewStatus } from '../../../domain/staffImport/staffPreview';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Card } from '../../components/common/Card';
import { ColumnMappingCard } from '../../components/imports/ColumnMappingCard';
import { ImportColumns } from '../../components/imports/ImportColumns';
import { StaffImportPreview } from '../../components/imports/StaffImportPreview';
import { TableSourceChips } from '../../components/imports/TableSourceChips';
import { TableSourceFields } from '../../components/imports/TableSourceFields';
import { useStaffImport } from '../../hooks/imports/useStaffImport';
import type { TableSourceKind } from '../../hooks/imports/useTableImport';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { importStaffRows } from '../../services/staff/staffImport';

export function StaffImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [kind, setKind] = useState<TableSourceKind>('file');
  const [isImported, setIsImported] = useState(false);
  const [hasAddedPeople, setHasAddedPeople] = useState(false);
  const staffImport = useStaffImport(kind);
  const { tableImport, preview } = staffImport;
  const newRows = preview?.newRows ?? [];

  // Leaving waits for a render, in which the confirmation is switched off.
  useLeaveConfirmation(newRows.length > 0 && !isImported);
  useEffect(() => {
    if (isImported) navigation.replace('AdminSlips');
  }, [isImported, navigation]);

  async function submitImport() {
    const createdCount = await importStaffRows(newRows);
    showToast(t('staffImport.added', { number: createdCount }));
    setHasAddedPeople(true);
    // Rows with problems stay on screen until the administrator has dealt with them.
    if (preview?.rows.every(({ status }) => isNewStatus(status) || status === 'existing')) {
      setIsImported(true);
    }
  }

  const importAction = {
    label:
      newRows.length > 0 ? t('staffImport.submit', { number: newRows.length }) : t('common.add'),
    disabled: newRows.length === 0,
    onPress: () => runWithErrorToast(submitImport),
  };
  const slipsAction = { label: t('slips.title'), onPress: () => setIsImported(true) };

  return (
    <AdminLayout
      section="AdminStaff"
      isSubpage
      title={t('staffImport.title')}
      action={hasAddedPeople && newRows.length === 0 ? slipsAction : importAction}
    >
      <TableSourceChips
        accessibilityLabel={t('staffImport.source')}
        value={kind}
        onChange={setKind}
      />
      <ImportColumns
        source={
          <Card>
            <TableSourceFields
              tableImport={tableImport}
              fileHint={t('staffImport.fileHint')}
              pasteHint={t('staffImport.pasteHint')}
            />
          </Card>
        }
        mapping={<ColumnMappingCard tableImport={tableImport} />}
        preview={<StaffImportPreview staffImport={staffImport} />}
      />
    </AdminLayout>
  );
}
