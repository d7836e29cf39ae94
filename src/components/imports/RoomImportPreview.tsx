import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import type { PreviewRow } from '../../../domain/rooms/importPreview';
import type { RoomImport } from '../../hooks/imports/useRoomImport';
import { PendingState } from '../admin/PendingState';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ImportPreviewList, listPreviewCounts, type PreviewItem } from './ImportPreviewList';
import { describeTableError, getColumnLabel } from './tableLabels';

export function RoomImportPreview({ roomImport }: { roomImport: RoomImport }) {
  const { t } = useTranslation();
  const { kind, rooms, rangeError, tableImport, table, tableReading, preview } = roomImport;

  if (rooms.status !== 'ready') return <PendingState sources={[rooms]} />;
  if (rangeError) {
    const value = 'value' in rangeError ? rangeError.value : '';
    const message = t(`roomImport.sourceErrors.${rangeError.code}`, { value });
    return <Banner tone="emergency" message={message} />;
  }
  if (kind !== 'range' && tableImport.error) {
    return <Banner tone="emergency" message={describeTableError(t, tableImport.error)} />;
  }
  if (table && !tableReading) {
    const message = t('tableImport.chooseColumn', { field: roomImport.labels.room });
    return <Banner tone="warning" message={message} />;
  }
  if (table && tableReading && roomImport.isDepartmentUndecided) {
    const names = tableReading.departmentCandidates.map((index) => getColumnLabel(t, table, index));
    const message = t('tableImport.departmentQuestion', { names: names.join(', ') });
    return <Banner tone="warning" message={message} />;
  }
  if (table && tableReading?.isBedColumnUndecided) {
    const column = getColumnLabel(t, table, tableImport.mapping.bed ?? 0);
    return <Banner tone="warning" message={t('roomImport.bedCounts.question', { column })} />;
  }
  if (tableReading?.hasTooManyRows) {
    return <Banner tone="emergency" message={t('roomImport.sourceErrors.tooManyRows')} />;
  }
  if (!preview) {
    return (
      <EmptyState
        icon={ListChecks}
        tone="neutral"
        title={t('tableImport.preview')}
        message={t('roomImport.previewEmpty')}
      />
    );
  }

  function createItem({ rowNumber, label, departmentName, status }: PreviewRow): PreviewItem {
    const rowText = kind === 'range' ? '' : t('tableImport.row', { number: rowNumber });
    return {
      key: `${rowNumber} ${label}`,
      title: label,
      subtitle: [rowText, departmentName].filter(Boolean).join(' · '),
      statusLabel: t(`roomImport.status.${status}`),
      tone: status === 'new' ? 'success' : status === 'existing' ? 'neutral' : 'emergency',
    };
  }

  const items = [...preview.errorRows, ...preview.rows].map(createItem);
  const distinguishingColumn = tableReading?.distinguishingColumn;
  return (
    <ImportPreviewList counts={listPreviewCounts(t, items)} items={items}>
      {tableReading?.canFillDown && roomImport.answers.shouldFillDown === null && (
        <Banner
          tone="warning"
          message={t('roomImport.fillDownOffer')}
          action={{
            label: t('roomImport.fillDown'),
            onPress: () => roomImport.setAnswer('shouldFillDown', true),
          }}
        />
      )}
      {tableReading?.hasNotes && roomImport.answers.shouldAddNotes === null && (
        <Banner
          tone="warning"
          message={t('roomImport.notes.offer')}
          action={{
            label: t('roomImport.notes.add'),
            onPress: () => roomImport.setAnswer('shouldAddNotes', true),
          }}
        />
      )}
      {table && distinguishingColumn !== undefined && (
        <Banner
          tone="warning"
          message={t('roomImport.sameNames', {
            column: getColumnLabel(t, table, distinguishingColumn),
          })}
          action={{
            label: t('roomImport.addToName'),
            onPress: () => tableImport.setColumn('prefix', distinguishingColumn),
          }}
        />
      )}
      {preview.newDepartmentNames.length > 0 && (
        <Banner
          tone="primary"
          message={t('tableImport.newDepartments', {
            names: preview.newDepartmentNames.join(', '),
          })}
        />
      )}
    </ImportPreviewList>
  );
}
