import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCell, listUnusedColumns, MAX_HEADER_ROW_COUNT } from '../../../domain/tables/columns';
import type { TableImport } from '../../hooks/imports/useTableImport';
import { createThemedStyles, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SelectField } from '../common/SelectField';
import { getColumnLabel } from './tableLabels';

const NONE = 'none';
const SAMPLE_COUNT = 3;
const MIN_FIELD_WIDTH = 200;

interface ColumnMappingCardProps<Name extends string> {
  tableImport: TableImport<Name>;
  /** The fields to offer, if not all. Unused columns are then not listed. */
  fieldNames?: readonly Name[];
  /** Further settings, shown below the columns. */
  children?: ReactNode;
}

/** Shows which column each field reads, with its first values. Renders nothing without a sheet. */
export function ColumnMappingCard<Name extends string>({
  tableImport,
  fieldNames,
  children,
}: ColumnMappingCardProps<Name>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  const { layout, mapping } = tableImport;
  if (layout === null) return null;

  const { sheet, table, headerIndex } = layout;
  const fields = tableImport.fields.filter(({ name }) => fieldNames?.includes(name) ?? true);
  const columnOptions = table.headings.map((_, index) => ({
    value: String(index),
    label: getColumnLabel(t, table, index),
  }));
  const headerOptions = sheet.rows.slice(0, MAX_HEADER_ROW_COUNT).map((row, index) => ({
    value: String(index),
    label: `${t('tableImport.row', { number: row.rowNumber })} · ${row.cells.slice(0, SAMPLE_COUNT).join(', ')}`,
  }));
  const unusedLabels = fieldNames
    ? []
    : listUnusedColumns(table, mapping).map((index) => getColumnLabel(t, table, index));

  function formatSamples(columnIndex: number | undefined) {
    const values = uniq(table.rows.map((row) => getCell(row, columnIndex))).filter(Boolean);
    const suffix = values.length > SAMPLE_COUNT ? '…' : '';
    return values.slice(0, SAMPLE_COUNT).join(' · ') + suffix || undefined;
  }

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('tableImport.columns')}
      </AppText>
      <View style={styles.fields}>
        {fields.map(({ name, label }) => (
          <View key={name} style={fieldStyle}>
            <SelectField
              label={label}
              hint={formatSamples(mapping[name])}
              options={[{ value: NONE, label: t('tableImport.noColumn') }, ...columnOptions]}
              value={String(mapping[name] ?? NONE)}
              onChange={(value) =>
                tableImport.setColumn(name, value === NONE ? undefined : Number(value))
              }
            />
          </View>
        ))}
      </View>
      <SelectField
        label={t('tableImport.headerRow')}
        options={[{ value: NONE, label: t('tableImport.noHeaderRow') }, ...headerOptions]}
        value={String(headerIndex ?? NONE)}
        onChange={(value) => tableImport.selectHeader(value === NONE ? null : Number(value))}
      />
      {children}
      {unusedLabels.length > 0 && (
        <AppText variant="secondary" tone="muted">
          {t('tableImport.ignoredColumns', { names: unusedLabels.join(', ') })}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));
