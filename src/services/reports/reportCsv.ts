import { compact, round } from 'es-toolkit';
import { formatLocalTime } from '../../../domain/calendarDays';
import { getMonth } from '../../../domain/reports/periods';
import { formatCsvFile } from '../csv/formatCsv';
import { saveCsvFile } from '../csv/saveCsvFile';
import type { Report } from './report';
import {
  buildReportTables,
  describeCompleteness,
  describeDefinitions,
  describeScope,
  type CellFormats,
  type ReportContext,
  type ReportTable,
} from './reportTables';

/** Cells that a spreadsheet reads as numbers and dates in any language. */
function createCsvFormats(timeZone: string): CellFormats {
  return {
    formatWait: (seconds) => String(seconds ?? ''),
    formatAmount: (amount) => (amount === null ? '' : String(round(amount, 2))),
    formatShare: (share) => (share === null ? '' : `${Math.round(share * 100)}%`),
    formatPeriod: (day, unit) => (unit === 'day' ? day : getMonth(day)),
    formatTime: (time) => formatLocalTime(time, timeZone),
  };
}

function listTableRows({ title, headings, rows, footnote }: ReportTable): string[][] {
  return [[''], compact([title, footnote]), headings, ...rows];
}

export function exportReport(report: Report, context: ReportContext): Promise<void> {
  const { t, hospital } = context;
  const introduction = compact([
    t('admin.sections.ResponseTimes.title'),
    describeScope(report, context),
    describeCompleteness(report, context),
    describeDefinitions(context),
    t('reports.unitSeconds'),
  ]);
  const tables = buildReportTables(report, context, createCsvFormats(hospital.timeZone));
  const rows = [
    ...introduction.map((line) => [line]),
    ...Object.values(tables).flatMap(listTableRows),
  ];
  const { firstDay, lastDay } = report.range;
  return saveCsvFile(`wardlight-response-times-${firstDay}-${lastDay}.csv`, formatCsvFile(rows));
}
