import { addSeconds } from 'date-fns/addSeconds';
import type { TFunction } from 'i18next';
import { formatLocalTime } from '../../../domain/calendarDays';
import type { Department } from '../../../domain/model/hospital';
import type { CallRecord } from '../../../domain/model/report';
import { getRecordReasonLabel } from '../../i18n/reportFormats';
import type { CsvLayout } from '../csv/exportPages';

/** A step that was not marked leaves its cells empty, and a flag is 1 or 0. */
export function buildHistoryLayout(
  t: TFunction,
  timeZone: string,
  departments: Department[],
): CsvLayout<CallRecord> {
  const formatTimeAfter = ({ calledAt }: CallRecord, seconds: number | null) =>
    seconds === null ? '' : formatLocalTime(addSeconds(calledAt, seconds), timeZone);
  const typeLabels = { regular: t('call.type.regular'), emergency: t('call.type.emergency') };
  const columns: [heading: string, getCell: (record: CallRecord) => string | number | null][] = [
    [`${t('history.called')} (${timeZone})`, (record) => formatTimeAfter(record, 0)],
    [
      t('common.department'),
      (row) => departments.find(({ id }) => id === row.departmentId)?.name ?? null,
    ],
    [t('history.bed'), (record) => record.roomLabel],
    [t('reports.type'), (record) => typeLabels[record.type]],
    [t('history.reason'), (record) => getRecordReasonLabel(t, record)],
    [t('history.acceptedAt'), (record) => formatTimeAfter(record, record.acceptSeconds)],
    [t('history.arrivedAt'), (record) => formatTimeAfter(record, record.arriveSeconds)],
    [t('history.closedAt'), (record) => formatTimeAfter(record, record.closeSeconds)],
    [t('history.inSeconds', { name: t('history.accept') }), (record) => record.acceptSeconds],
    [t('history.inSeconds', { name: t('history.arrive') }), (record) => record.arriveSeconds],
    [t('reports.overTarget'), (record) => Number(record.isOverTarget)],
    [t('reports.cancelled'), (record) => Number(record.isCancelled)],
    [t('history.acceptedBy'), (record) => record.acceptedByName],
    [t('history.attendedBy'), (record) => record.arrivedByName],
    [t('activityLog.columns.reference'), (record) => record.callId],
  ];
  return {
    fileName: 'wardlight-call-history.csv',
    headings: columns.map(([heading]) => heading),
    buildRow: (record) => columns.map(([, getCell]) => String(getCell(record) ?? '')),
  };
}
