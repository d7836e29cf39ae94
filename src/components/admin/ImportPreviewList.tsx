import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPreview, PreviewRow } from '../../../domain/rooms/importPreview';
import { createThemedStyles, type Tone } from '../../theme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { Pill } from '../common/Pill';

const INITIAL_ROW_COUNT = 20;
const PAGE_ROW_COUNT = 100;

function getStatusTone({ status }: PreviewRow): Tone {
  if (status === 'new') return 'success';
  return status === 'existing' || status === 'repeated' ? 'neutral' : 'emergency';
}

interface ImportPreviewListProps {
  preview: ImportPreview;
  ignoredHeadings: string[];
  showRowNumbers: boolean;
}

/** Rows with errors come first, so that they are seen however long the list is. */
export function ImportPreviewList({
  preview,
  ignoredHeadings,
  showRowNumbers,
}: ImportPreviewListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const { rows, newRows, errorRows, newDepartmentNames } = preview;
  const allRows = [...errorRows, ...rows];
  const skippedCount = rows.length - newRows.length;

  function describeRow({ rowNumber, departmentName }: PreviewRow) {
    const rowText = showRowNumbers ? t('roomImport.row', { number: rowNumber }) : '';
    return [rowText, departmentName].filter(Boolean).join(' · ');
  }

  return (
    <View style={styles.preview}>
      <View role="status" style={styles.counts}>
        <Pill
          size="large"
          tone="success"
          label={t('roomImport.newCount', { number: newRows.length })}
        />
        {skippedCount > 0 && (
          <Pill size="large" label={t('roomImport.skippedCount', { number: skippedCount })} />
        )}
        {errorRows.length > 0 && (
          <Pill
            size="large"
            tone="emergency"
            label={t('roomImport.errorCount', { number: errorRows.length })}
          />
        )}
      </View>
      {newDepartmentNames.length > 0 && (
        <Banner
          tone="primary"
          message={t('roomImport.newDepartments', { names: newDepartmentNames.join(', ') })}
        />
      )}
      {ignoredHeadings.length > 0 && (
        <Banner
          tone="warning"
          message={t('roomImport.ignoredColumns', { names: ignoredHeadings.join(', ') })}
        />
      )}
      <ListSection>
        {allRows.slice(0, visibleRowCount).map((row) => (
          <ListRow
            key={row.rowNumber}
            title={row.label || '—'}
            subtitle={describeRow(row)}
            trailing={
              <Pill tone={getStatusTone(row)} label={t(`roomImport.status.${row.status}`)} />
            }
          />
        ))}
      </ListSection>
      {allRows.length > visibleRowCount && (
        <Button
          variant="text"
          label={t('roomImport.showMore', { number: allRows.length - visibleRowCount })}
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  preview: { gap: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
