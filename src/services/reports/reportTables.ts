// The screen, the printed page and the CSV file all show these tables.
import type { TFunction } from 'i18next';
import { formatTimeZone } from '../../../domain/accounts/timeZones';
import type { Day } from '../../../domain/calendarDays';
import type { Language } from '../../../domain/languages';
import { HELP_LEVELS } from '../../../domain/model/helpRequest';
import type { Hospital } from '../../../domain/model/hospital';
import { getPreviousRange, getTrendUnit } from '../../../domain/reports/periods';
import type { CallFigures, Summary } from '../../../domain/reports/summary';
import { DAY_START_HOUR, NIGHT_START_HOUR } from '../../../domain/reports/totals';
import { formatDate, formatDay } from '../../i18n/dateFormats';
import {
  formatAmount,
  formatDayRange,
  formatHour,
  formatShare,
  formatWait,
  getReasonCategoryLabel,
  getRecordReasonLabel,
  getTypeFilterLabel,
} from '../../i18n/reportFormats';
import { describeMissingCalls } from './completeness';
import type { Report } from './report';

/** The first cell of a row names it. */
export interface ReportTable {
  title: string;
  headings: string[];
  rows: string[][];
  footnote?: string;
}

export interface ReportContext {
  t: TFunction;
  language: Language;
  hospital: Hospital;
  /** The department's or the hospital's. */
  scopeName: string;
}

export interface CellFormats {
  formatWait(seconds: number | null): string;
  formatAmount(amount: number | null): string;
  formatShare(share: number | null): string;
  formatPeriod(firstDay: Day, unit: 'day' | 'month'): string;
  formatTime(time: Date): string;
}

export function createDisplayFormats({ language, hospital }: ReportContext): CellFormats {
  return {
    formatWait,
    formatAmount: (amount) => formatAmount(amount, language),
    formatShare: (share) => formatShare(share, language),
    formatPeriod: (day, unit) =>
      formatDay(day, unit === 'day' ? 'dayAndMonth' : 'monthAndYear', language),
    formatTime: (time) => formatDate(time, 'dateAndTime', language, hospital.timeZone),
  };
}

/** Such as "Cardiology · 1 Feb – 28 Feb 2026 · All calls". */
export function describeScope(report: Report, { t, language, scopeName }: ReportContext): string {
  const rangeText = formatDayRange(report.range, language);
  return [scopeName, rangeText, getTypeFilterLabel(t, report.type)].join(' · ');
}

/** Empty if the figures are complete. */
export function describeCompleteness(
  { completeness }: Report,
  { t, language, hospital }: ReportContext,
): string {
  const { completeFrom } = completeness;
  const missingCalls = describeMissingCalls(completeness, t, language);
  if (completeFrom === null) return missingCalls;
  const date = formatDate(completeFrom, 'date', language, hospital.timeZone);
  const time = formatDate(completeFrom, 'time', language, hospital.timeZone);
  return `${t('reports.completeFrom', { date, time })} ${missingCalls}`.trim();
}

export function describeDefinitions({ t, hospital }: ReportContext): string {
  return t('reports.definitions', {
    regular: formatWait(hospital.alertSettings.regularTargetSeconds),
    emergency: formatWait(hospital.alertSettings.emergencyTargetSeconds),
    timeZone: formatTimeZone(hospital.timeZone),
  });
}

/** One column for each of `columns`. A null column has no figures. */
function listFigureRows(t: TFunction, formats: CellFormats, columns: (CallFigures | null)[]) {
  const rows = [
    ['calls', 'callCount', 'formatAmount'],
    ['cancelled', 'cancelledCount', 'formatAmount'],
    ['unmarked', 'unmarkedCount', 'formatAmount'],
    ['arrivalShare', 'arrivalShare', 'formatShare'],
    ['acceptMedian', 'acceptMedianSeconds', 'formatWait'],
    ['acceptP90', 'acceptP90Seconds', 'formatWait'],
    ['arriveMedian', 'arriveMedianSeconds', 'formatWait'],
    ['arriveP90', 'arriveP90Seconds', 'formatWait'],
    ['overTarget', 'overTargetShare', 'formatShare'],
    ['overTargetWithoutArrival', 'overTargetWithoutArrivalCount', 'formatAmount'],
  ] as const;
  return rows.map(([label, field, format]) => [
    t(`reports.${label}`),
    ...columns.map((figures) => formats[format](figures?.[field] ?? null)),
  ]);
}

function listWorkloadRows(t: TFunction, formats: CellFormats, { current, previous }: Report) {
  const buildRow = (label: string, getAmount: (summary: Summary) => number | null) => [
    label,
    ...[current, previous].map((summary) => formats.formatAmount(summary && getAmount(summary))),
  ];
  return [
    buildRow(t('reports.alertsPerHour'), (summary) => summary.alertsPerNurseHour),
    ...HELP_LEVELS.map((level) =>
      buildRow(t(`call.helpLevel.${level}`), (summary) => summary.helpCountByLevel[level] ?? 0),
    ),
  ];
}

export function buildReportTables(report: Report, context: ReportContext, formats: CellFormats) {
  const { t, language } = context;
  const { current, previous, range } = report;
  const periodHeadings = ['', t('reports.current'), t('reports.previous')];
  const previousDates = formatDayRange(getPreviousRange(range), language);
  return {
    comparison: {
      title: t('reports.comparison'),
      headings: periodHeadings,
      rows: listFigureRows(t, formats, [current, previous]),
      footnote: t(previous ? 'reports.previousDates' : 'reports.noPrevious', {
        dates: previousDates,
      }),
    },
    dayParts: {
      title: t('reports.dayAndNight'),
      headings: ['', t('reports.day'), t('reports.night')],
      rows: listFigureRows(t, formats, [current.day, current.night]),
      footnote: t('reports.dayHours', {
        from: formatHour(DAY_START_HOUR),
        to: formatHour(NIGHT_START_HOUR),
      }),
    },
    trend: {
      title: t('history.arrive'),
      headings: [t('reports.date'), t('reports.calls'), t('reports.median'), t('reports.p90')],
      rows: report.trend.map((point) => [
        formats.formatPeriod(point.firstDay, getTrendUnit(range)),
        formats.formatAmount(point.callCount),
        formats.formatWait(point.arriveMedianSeconds),
        formats.formatWait(point.arriveP90Seconds),
      ]),
    },
    hours: {
      title: t('reports.byHour'),
      headings: [t('reports.hour'), t('reports.calls')],
      rows: current.callCountByHour.map((count, hour) => [
        formatHour(hour),
        formats.formatAmount(count),
      ]),
    },
    reasons: {
      title: t('reports.byReason'),
      headings: [t('history.reason'), t('reports.calls'), t('reports.arriveMedian')],
      rows: current.reasons.map(({ reason, callCount, arriveMedianSeconds }) => [
        getReasonCategoryLabel(t, reason),
        formats.formatAmount(callCount),
        formats.formatWait(arriveMedianSeconds),
      ]),
    },
    longestWaits: {
      title: t('reports.longestWaits'),
      headings: (['called', 'bed', 'reason', 'accept', 'arrive'] as const).map((key) =>
        t(`history.${key}`),
      ),
      rows: report.longestWaits.map((record) => [
        formats.formatTime(record.calledAt),
        record.roomLabel,
        getRecordReasonLabel(t, record),
        formats.formatWait(record.acceptSeconds),
        formats.formatWait(record.arriveSeconds),
      ]),
    },
    workload: {
      title: t('reports.workload'),
      headings: periodHeadings,
      rows: listWorkloadRows(t, formats, report),
    },
  } satisfies Record<string, ReportTable>;
}
