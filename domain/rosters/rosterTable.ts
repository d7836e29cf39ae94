// Reads both layouts of a roster into entries: who works which code on which date.
import { DEPARTMENT_HEADINGS, type TableField } from '../tables/columns';
import { createNameFields } from '../tables/nameColumns';
import { parseDateTexts } from './dates';
import { readGrid } from './rosterGrid';
import { type RosterColumn, type RosterReading, type RosterSource } from './rosterReading';
import { readShiftRows } from './rosterRows';

export const MAX_ROSTER_ROW_COUNT = 10_000;

const DATE_HEADINGS = [
  ...['date', 'shift date', 'start date', 'duty date', 'datum', 'fecha', 'data', 'tarih', 'дата'],
  ...['التاريخ', 'तारीख', '日期'],
];
const START_HEADINGS = [
  ...['start time', 'start', 'from', 'begin', 'time in', 'beginn', 'von', 'inicio', 'début'],
  ...['inizio', 'başlangıç', 'начало', 'початок', '开始'],
];
const END_HEADINGS = [
  ...['end time', 'end', 'finish time', 'finish', 'to', 'until', 'time out', 'ende', 'bis', 'fin'],
  ...['fim', 'fine', 'bitiş', 'конец', 'кінець', '结束'],
];
const CODE_HEADINGS = [
  ...['shift', 'shift type', 'duty', 'code', 'dienst', 'schicht', 'turno', 'poste', 'vardiya'],
  ...['смена', 'зміна', '班次'],
];

export function createRosterFields(
  labels: Record<RosterColumn, string>,
): TableField<RosterColumn>[] {
  return [
    ...createNameFields(labels),
    { name: 'date', label: labels.date, headings: DATE_HEADINGS },
    { name: 'start', label: labels.start, headings: START_HEADINGS },
    { name: 'end', label: labels.end, headings: END_HEADINGS },
    { name: 'code', label: labels.code, headings: CODE_HEADINGS },
    { name: 'department', label: labels.department, headings: DEPARTMENT_HEADINGS },
  ];
}

/** Null if the table has neither dates as headings nor a column of dates. */
export function readRoster(source: RosterSource): RosterReading | null {
  const { table, mapping } = source;
  const mappedColumns = Object.values(mapping);
  const dayColumns = parseDateTexts(table.headings).flatMap((date, columnIndex) =>
    date && !mappedColumns.includes(columnIndex) ? [columnIndex] : [],
  );
  // A grid can have a column such as "Start date", so two dates as headings outrank it.
  if (dayColumns.length > (mapping.date === undefined ? 0 : 1)) return readGrid(source, dayColumns);
  return (mapping.date ?? mapping.start) === undefined ? null : readShiftRows(source);
}
