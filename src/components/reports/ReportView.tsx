import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { formatDayRange } from '../../i18n/reportFormats';
import { hasActivity, type Report } from '../../services/reports/report';
import { drawHourChart, drawTrendChart } from '../../services/reports/reportCharts';
import {
  buildReportTables,
  createDisplayFormats,
  describeCompleteness,
  describeDefinitions,
  type ReportContext,
} from '../../services/reports/reportTables';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { CallRecordRow } from './CallRecordRow';
import { ChartCard } from './ChartCard';
import { FigureTableCard } from './FigureTable';
import { ReasonCard } from './ReasonCard';
import { ReportCard, ReportCardRow } from './ReportCard';
import { ReportCounters } from './ReportCounters';

/** With fewer arrivals, the 90th percentile is one of the two slowest calls. */
const MIN_RELIABLE_ARRIVAL_COUNT = 20;

function LongestWaitsCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { departmentId, range, longestWaits } = report;
  const historyParams = { ...range, ...(departmentId !== null && { departmentId }) };
  return (
    <ReportCard
      title={t('reports.longestWaits')}
      footnote={longestWaits.length === 0 ? t('reports.noWaits') : undefined}
    >
      <View style={styles.records}>
        {longestWaits.map((record) => (
          <CallRecordRow
            key={record.id}
            record={record}
            list="longestWaits"
            namesDepartment={departmentId === null}
          />
        ))}
      </View>
      <Button
        variant="primaryTint"
        label={t('reports.openHistory')}
        onPress={() => navigation.navigate('CallHistory', historyParams)}
      />
    </ReportCard>
  );
}

export function ReportView({ report, context }: { report: Report; context: ReportContext }) {
  const { t, language } = context;
  const completeness = describeCompleteness(report, context);
  const { isCountingBehind, gapRange } = report.completeness;
  const tone = isCountingBehind || gapRange ? 'warning' : 'primary';
  const completenessBanner = completeness !== '' && <Banner tone={tone} message={completeness} />;
  const dates = formatDayRange(report.range, language);
  if (!hasActivity(report)) {
    return (
      <>
        {completenessBanner}
        <EmptyState
          icon={ChartColumn}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      </>
    );
  }

  const tables = buildReportTables(report, context, createDisplayFormats(context));
  return (
    <>
      {completenessBanner}
      {report.current.arrivalCount < MIN_RELIABLE_ARRIVAL_COUNT && (
        <Banner tone="neutral" message={t('reports.sparse')} />
      )}
      <ReportCounters report={report} />
      <ReportCardRow>
        <ChartCard
          table={tables.trend}
          drawChart={(frame) => drawTrendChart(report, context, frame)}
        />
        <ChartCard
          table={tables.hours}
          drawChart={(frame) => drawHourChart(report, context, frame)}
        />
      </ReportCardRow>
      <ReportCardRow>
        <LongestWaitsCard report={report} />
        <ReasonCard reasons={report.current.reasons} table={tables.reasons} />
      </ReportCardRow>
      <ReportCardRow>
        <FigureTableCard table={tables.comparison} />
        <FigureTableCard table={tables.dayParts} />
      </ReportCardRow>
      <ReportCardRow>
        <FigureTableCard table={tables.workload} />
      </ReportCardRow>
      <AppText variant="secondary" tone="muted">
        {`${dates}. ${t('reports.unitMinutes')} ${describeDefinitions(context)}`}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // A row has its own padding.
  records: { marginHorizontal: -spacing.lg },
}));
