import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { Language } from '../../../domain/languages';
import type { Department } from '../../../domain/model/hospital';
import { getLogCategory, type LogEntry } from '../../../domain/model/logEntry';
import { describeLogChanges, describeLogEntry } from '../../i18n/logSentences';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses cells that span lines or start with spaces. */
const FORMULA_START = /^([\t\r]|\s*[=+\-@])/;

export interface LogCsvContext {
  t: TFunction;
  language: Language;
  departments: Department[];
}

function formatCsvLines(rows: string[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes: true })}\r\n`;
}

export function formatLogCsvHeader({ t }: LogCsvContext): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const headings = [
    t('activityLog.columns.time', { timeZone }),
    t('activityLog.action'),
    t('activityLog.columns.event'),
    t('activityLog.columns.changes'),
    t('activityLog.person'),
    t('common.department'),
    t('activityLog.columns.reference'),
  ];
  return BYTE_ORDER_MARK + formatCsvLines([headings]);
}

export function formatLogCsvRows(
  { t, language, departments }: LogCsvContext,
  entries: LogEntry[],
): string {
  const departmentNames = new Map(departments.map(({ id, name }) => [id, name]));
  const rows = entries.map((entry) => [
    lightFormat(entry.at, 'yyyy-MM-dd HH:mm:ss'),
    t(`activityLog.categories.${getLogCategory(entry.action)}`),
    describeLogEntry(t, entry),
    describeLogChanges(t, language, entry).join('\n'),
    entry.actorName ?? '',
    departmentNames.get(entry.departmentId ?? '') ?? '',
    entry.targetId,
  ]);
  return formatCsvLines(rows);
}
