import ChartLine from 'lucide-react-native/icons/chart-line';
import Table from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Chart, ChartFrame } from '../../services/reports/reportCharts';
import type { ReportTable } from '../../services/reports/reportTables';
import { createThemedStyles, useAppTheme, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { FigureTable } from './FigureTable';
import { ReportCard } from './ReportCard';

const CHART_HEIGHT = 190;
/** In SVG units. In a narrower chart, the labels of the hours overlap. */
const MIN_CHART_WIDTH = 240;

interface ChartCardProps {
  table: ReportTable;
  drawChart: (frame: ChartFrame) => Chart;
}

function ChartView({ drawChart }: Pick<ChartCardProps, 'drawChart'>) {
  const theme = useAppTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  // SVG text ignores the font scale, so the whole chart is enlarged as far as `width` allows.
  const scale = Math.max(1, Math.min(useFontScale(), width / MIN_CHART_WIDTH));
  const height = CHART_HEIGHT * scale;
  const chart = width > 0 ? drawChart({ width: width / scale, height: CHART_HEIGHT, theme }) : null;
  return (
    <View
      aria-hidden
      testID="chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { height }]}>
        {chart && <SvgXml xml={chart.svg} width={width} height={height} />}
      </View>
      <View style={styles.legend}>
        {chart?.legend.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="secondary" tone="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** A chart, with a button that shows the same figures as a table. */
export function ChartCard({ table, drawChart }: ChartCardProps) {
  const { t } = useTranslation();
  const [showsTable, setShowsTable] = useState(false);
  const actionText = t(showsTable ? 'reports.showChart' : 'reports.showTable');
  return (
    <ReportCard
      title={table.title}
      action={
        <IconButton
          variant="text"
          icon={showsTable ? ChartLine : Table}
          accessibilityLabel={`${table.title}: ${actionText}`}
          onPress={() => setShowsTable(!showsTable)}
        />
      }
    >
      {showsTable ? <FigureTable table={table} /> : <ChartView drawChart={drawChart} />}
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  plot: { overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingTop: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.xs, borderRadius: radii.full },
}));
