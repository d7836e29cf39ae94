import type { TFunction } from 'i18next';
import { formatLocalTime } from '../../../domain/calendarDays';
import type { Language } from '../../../domain/languages';
import type { Department } from '../../../domain/model/hospital';
import { getLogCategory, type LogEntry } from '../../../domain/model/logEntry';
import { describeLogChanges, describeLogEntry } from '../../i18n/logSentences';
import type { CsvLayout } from '../csv/exportPages';

export function buildLogLayout(
  t: TFunction,
  language: Language,
  timeZone: string,
  departments: Department[],
): CsvLayout<LogEntry> {
  return {
    fileName: 'wardlight-activity-log.csv',
    headings: [
      t('activityLog.columns.time', { timeZone }),
      t('activityLog.action'),
      t('activityLog.columns.event'),
      t('activityLog.columns.changes'),
      t('activityLog.person'),
      t('common.department'),
      t('activityLog.columns.reference'),
    ],
    buildRow: (entry) => [
      formatLocalTime(entry.at, timeZone),
      t(`activityLog.categories.${getLogCategory(entry.action)}`),
      describeLogEntry(t, entry),
      describeLogChanges(t, language, entry).join('\n'),
      entry.actorName ?? '',
      departments.find(({ id }) => id === entry.departmentId)?.name ?? '',
      entry.targetId,
    ],
  };
}
