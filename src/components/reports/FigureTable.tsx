import { View } from 'react-native';
import type { ReportTable } from '../../services/reports/reportTables';
import { createThemedStyles, useIsStackedLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { ReportCard } from './ReportCard';

/** In large text, each figure gets a line of its own. */
function StackedTable({ table: { headings, rows } }: { table: ReportTable }) {
  const styles = useStyles();
  return rows.map(([name, ...cells]) => (
    <View key={name} accessible style={styles.stackedRow}>
      <AppText variant="secondaryStrong">{name}</AppText>
      {cells.map((cell, index) => (
        <AppText key={index} variant="secondary">
          {`${headings[index + 1]}: ${cell}`}
        </AppText>
      ))}
    </View>
  ));
}

export function FigureTable({ table }: { table: ReportTable }) {
  const styles = useStyles();
  if (useIsStackedLayout()) return <StackedTable table={table} />;

  const getCellStyle = (index: number) => (index === 0 ? styles.name : styles.figure);
  return (
    <View role="table" aria-label={table.title}>
      <View role="row" style={styles.row}>
        {table.headings.map((heading, index) => (
          <View key={index} role={heading ? 'columnheader' : 'cell'} style={getCellStyle(index)}>
            <AppText variant="caption" tone="muted">
              {heading}
            </AppText>
          </View>
        ))}
      </View>
      {table.rows.map((cells) => (
        // Phones have no table semantics, so a row is read as one element.
        <View key={cells[0]} accessible role="row" style={[styles.row, styles.divider]}>
          {cells.map((cell, index) => (
            <View key={index} role={index === 0 ? 'rowheader' : 'cell'} style={getCellStyle(index)}>
              <AppText variant={index === 0 ? 'secondary' : 'secondaryStrong'} tabular={index > 0}>
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function FigureTableCard({ table }: { table: ReportTable }) {
  return (
    <ReportCard title={table.title} footnote={table.footnote}>
      <FigureTable table={table} />
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => {
  const divider = { borderTopWidth: sizes.border, borderTopColor: colors.neutral.tint };
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    divider,
    stackedRow: { ...divider, paddingTop: spacing.sm },
    name: { flex: 2 },
    figure: { flex: 1, alignItems: 'flex-end' },
  };
});
