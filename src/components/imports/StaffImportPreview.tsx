import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { isNewStatus, type StaffPreviewRow } from '../../../domain/staffImport/staffPreview';
import type { StaffImport } from '../../hooks/imports/useStaffImport';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { PendingState } from '../admin/PendingState';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ImportPreviewList, listPreviewCounts, type PreviewItem } from './ImportPreviewList';
import { StaffQuestionsCard } from './StaffQuestionsCard';
import { describeTableError } from './tableLabels';

export function StaffImportPreview({ staffImport }: { staffImport: StaffImport }) {
  const { t } = useTranslation();
  const { getRoleNames, getDepartmentNames } = useAssignmentOptions();
  const { tableImport, accounts, preview } = staffImport;

  if (accounts.status !== 'ready') return <PendingState sources={[accounts]} />;
  if (tableImport.error) {
    return <Banner tone="emergency" message={describeTableError(t, tableImport.error)} />;
  }
  if (tableImport.table === null) {
    return (
      <EmptyState
        icon={ListChecks}
        tone="neutral"
        title={t('tableImport.preview')}
        message={t('staffImport.previewEmpty')}
      />
    );
  }
  if (preview === null) {
    const field = t('tableImport.nameColumns.name');
    return <Banner tone="warning" message={t('tableImport.chooseColumn', { field })} />;
  }

  /** A new row shows what the account will get, and any other row what the table says. */
  function listDetails({ status, roles, departments, ...row }: StaffPreviewRow): string[] {
    if (!isNewStatus(status)) {
      const rowText = t('tableImport.row', { number: row.rowNumber });
      return [rowText, row.roleText, row.departmentText, row.login];
    }
    return [
      t('staffAdmin.login', { login: row.login }),
      [...getRoleNames(roles.ids), ...roles.newNames].join(', '),
      [...getDepartmentNames(departments.ids), ...departments.newNames].join(', '),
    ];
  }

  const items = preview.rows.map((row): PreviewItem => {
    const { status } = row;
    return {
      key: row.rowNumber,
      title: row.displayName,
      subtitle: listDetails(row).filter(Boolean).join(' · '),
      statusLabel:
        status === 'extraCells' || status === 'unreadable'
          ? t(`roomImport.status.${status}`)
          : t(`staffImport.status.${status}`),
      tone: isNewStatus(status) ? 'success' : status === 'existing' ? 'neutral' : 'emergency',
    };
  });
  return (
    <ImportPreviewList counts={listPreviewCounts(t, items)} items={items}>
      <StaffQuestionsCard staffImport={staffImport} />
    </ImportPreviewList>
  );
}
