// Reads both layouts of a roster into entries: who works which code on which date.
import { compact, omit, uniq } from 'es-toolkit';
import { addCalendarDays, type Day } from '../calendarDays';
import {
  DEPARTMENT_HEADINGS,
  getCell,
  hasExtraCells,
  listUnusedColumns,
  type ColumnMapping,
  type Table,
  type TableField,
} from '../tables/columns';
import { createNameFields, readPersonName, type NameColumn } from '../tables/nameColumns';
import type { TableRow } from '../tables/sheet';
import {
  findDateOrder,
  findTitleMonth,
  parseDateTexts,
  resolveDay,
  resolveDayNumbers,
  splitDateAndTime,
  type DateOrder,
  type DateParts,
  type Month,
} from './dates';
import { parseTimeRange } from './times';

export const MAX_ROSTER_ROW_COUNT = 10_000;
/** A person's numeric codes can look like day numbers, but not this many without a repetition. */
const MIN_LABELLED_HEADER_DATE_COUNT = 5;

export type RosterColumn = NameColumn | 'date' | 'start' | 'end' | 'code' | 'department';
export type RosterMapping = ColumnMapping<RosterColumn>;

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

export interface RosterEntry {
  rowNumber: number;
  name: string;
  departmentName: string;
  day: Day;
  /** A code such as "D", or times such as "07:00–19:00". */
  code: string;
  /** The shift column's text, such as "Annual leave", if `code` holds the row's times. */
  shiftName?: string;
}

export interface RosterProblem {
  rowNumber: number;
  name: string;
  departmentName: string;
  kind:
    | 'noName'
    | 'invalidDate'
    | 'noTimes'
    | 'tooLong'
    | 'extraCells'
    | 'secondTable'
    | 'noDepartment';
  /** The dates on which the row may hold a shift. Null if that can be any date. */
  days: Day[] | null;
  /** The cell at fault, if it has a text. */
  value?: string;
}

export interface DateAnswers {
  order?: DateOrder;
  firstMonth?: Month;
}

export interface RosterReading {
  layout: 'grid' | 'rows';
  /** Set if the dates can be read in either order, with one such date as the example. */
  orderQuestion: { text: string; days: Record<DateOrder, Day | null> } | null;
  /** Set if the header has day numbers only. `month` is the answer, or else the title's month. */
  monthQuestion: { month: Month | null } | null;
  /** Both are empty while a question about the dates is open. */
  entries: RosterEntry[];
  problems: RosterProblem[];
  ignoredColumns: number[];
}

interface RosterSource {
  table: Table;
  mapping: RosterMapping;
  sheetName: string;
  answers: DateAnswers;
  today: Day;
}

/** `days` is null until the order is known. */
function readDates(texts: string[], { answers, today }: RosterSource) {
  const dates = parseDateTexts(texts);
  const provenOrder = findDateOrder(dates);
  const order = provenOrder ?? answers.order;
  const exampleIndex = dates.findIndex((date) => date?.hasUnknownOrder && date.day !== date.month);
  const example = dates[exampleIndex];
  const orderQuestion =
    provenOrder === null && example
      ? {
          text: texts[exampleIndex] ?? '',
          days: {
            dayFirst: resolveDay(example, 'dayFirst', today),
            monthFirst: resolveDay(example, 'monthFirst', today),
          },
        }
      : null;
  const days = order ? dates.map((date) => date && resolveDay(date, order, today)) : null;
  return { orderQuestion, order, days };
}

/** The fields that a row's entries and problems share, and what is wrong with the row as a whole. */
function readRow(row: TableRow, { table, mapping }: RosterSource) {
  const name = readPersonName(row, mapping);
  const fields = {
    rowNumber: row.rowNumber,
    name,
    departmentName: getCell(row, mapping.department),
  };
  if (hasExtraCells(row, table, mapping)) return { fields, kind: 'extraCells' as const };
  return { fields, kind: name === '' ? ('noName' as const) : null };
}

function readTimeCell(row: TableRow, columnIndex: number | undefined): string {
  const text = getCell(row, columnIndex);
  return splitDateAndTime(text).time || text;
}

/** Whether `endDay`, if the end has a date, puts the end more than 24 hours after the start. */
function exceedsOneDay(day: Day, endDay: Day | null | undefined, times: string[]): boolean {
  if (!endDay || endDay === day) return false;
  const range = parseTimeRange(times.join('–'));
  return endDay !== addCalendarDays(day, 1) || (range !== null && range.end > range.start);
}

function readShiftRows(source: RosterSource): RosterReading {
  const { table, mapping } = source;
  const dateTexts = table.rows.map((row) => getCell(row, mapping.date ?? mapping.start));
  const { orderQuestion, order, days } = readDates(dateTexts, source);
  const endTexts = table.rows.map((row) => getCell(row, mapping.end));
  const endDays = parseDateTexts(
    endTexts.map((text) => (splitDateAndTime(text).time === '' ? '' : text)),
  ).map((date) => date && order && resolveDay(date, order, source.today));
  const entries: RosterEntry[] = [];
  const problems: RosterProblem[] = [];
  for (const [index, day] of days?.entries() ?? []) {
    const row = table.rows[index] as TableRow;
    const { fields, kind } = readRow(row, source);
    const times = [readTimeCell(row, mapping.start), readTimeCell(row, mapping.end)];
    const shiftText = getCell(row, mapping.code);
    const shift = times.every(Boolean)
      ? { code: times.join('–'), shiftName: shiftText }
      : { code: shiftText };
    const isRemark = compact(row.cells).length === 1;
    const problem = { ...fields, days: isRemark ? [] : day === null ? null : [day] };
    if (kind !== null) problems.push({ ...problem, kind });
    else if (day === null)
      problems.push({ ...problem, kind: 'invalidDate', value: dateTexts[index] });
    else if (exceedsOneDay(day, endDays[index], times))
      problems.push({ ...problem, kind: 'tooLong', value: endTexts[index] });
    else if (shift.code === '') problems.push({ ...problem, kind: 'noTimes' });
    else entries.push({ ...fields, day, ...shift });
  }
  const ignoredColumns = listUnusedColumns(table, mapping);
  return { layout: 'rows', orderQuestion, monthQuestion: null, entries, problems, ignoredColumns };
}

/** A title's month is not used if the numbers start again, since it could be either month. */
function readDayNumbers(dates: DateParts[], { table, sheetName, answers }: RosterSource) {
  const dayNumbers = dates.map(({ day }) => day);
  const isOneMonth = dayNumbers.every((day, index) => day >= (dayNumbers[index - 1] ?? 0));
  const title = [sheetName, ...table.titleRows.flatMap(({ cells }) => cells)].join(' ');
  const month = answers.firstMonth ?? (isOneMonth ? findTitleMonth(title) : null);
  return {
    monthQuestion: { month },
    days: month === null ? null : resolveDayNumbers(dayNumbers, month),
  };
}

/** Another header with other dates: the rows below it do not belong to the first header's dates. */
function isSecondHeader(row: TableRow, dayColumns: number[], { table, mapping }: RosterSource) {
  const name = readPersonName(row, mapping);
  const nameHeading = readPersonName({ rowNumber: 0, cells: table.headings }, mapping);
  const minDateCount = name === '' || name === nameHeading ? 2 : MIN_LABELLED_HEADER_DATE_COUNT;
  const cells = compact(dayColumns.map((columnIndex) => getCell(row, columnIndex)));
  return (
    cells.length >= minDateCount &&
    uniq(cells).length === cells.length &&
    parseDateTexts(cells).every(Boolean)
  );
}

/**
 * The row number of the first repeated header below which a name recurs. With day numbers, another
 * month has the same header as another page, but a page does not list the same people again.
 */
function findNextMonthRowNumber({ table, mapping }: RosterSource, dayColumns: number[]) {
  const firstRowNumbers = new Map<string, number>();
  for (const row of table.rows) {
    const name = readPersonName(row, mapping);
    if (name === '' || dayColumns.every((index) => getCell(row, index) === '')) continue;
    const firstRowNumber = firstRowNumbers.get(name) ?? row.rowNumber;
    firstRowNumbers.set(name, firstRowNumber);
    const headerRowNumber = table.repeatedHeaderRowNumbers.findLast(
      (rowNumber) => rowNumber > firstRowNumber && rowNumber < row.rowNumber,
    );
    if (headerRowNumber !== undefined) return headerRowNumber;
  }
  return undefined;
}

/** A code that is merged across several days applies to each of them. */
function getDayCell(row: TableRow, columnIndex: number, dayColumns: number[]): string {
  const mergedRange = row.mergedRanges?.find(
    (range) =>
      range.columnIndex < columnIndex &&
      columnIndex <= range.lastColumnIndex &&
      dayColumns.includes(range.columnIndex),
  );
  return getCell(row, mergedRange?.columnIndex ?? columnIndex);
}

function readGrid(source: RosterSource, dayColumns: number[]): RosterReading {
  const { table, mapping } = source;
  const headings = dayColumns.map((columnIndex) => table.headings[columnIndex] ?? '');
  const dates = compact(parseDateTexts(headings));
  const { days, ...questions } = dates.every(({ month }) => month === undefined)
    ? { orderQuestion: null, ...readDayNumbers(dates, source) }
    : { monthQuestion: null, ...omit(readDates(headings, source), ['order']) };
  const nextMonthRowNumber = questions.monthQuestion && findNextMonthRowNumber(source, dayColumns);
  const namedRows = table.rows.filter((row) => readPersonName(row, mapping) !== '');
  const usedCodes = new Set(namedRows.flatMap(({ cells }) => cells));

  const entries: RosterEntry[] = [];
  const problems: RosterProblem[] = [];
  for (const row of days === null ? [] : table.rows) {
    const { fields, kind } = readRow(row, source);
    const isNextMonth = row.rowNumber > (nextMonthRowNumber ?? Infinity);
    if (isNextMonth || isSecondHeader(row, dayColumns, source)) {
      problems.push({ ...fields, kind: 'secondTable', days: [] });
      break;
    }
    const cells = dayColumns
      .map((columnIndex, index) => ({ index, code: getDayCell(row, columnIndex, dayColumns) }))
      .filter(({ code }) => code !== '');
    if (kind !== null && cells.length > 0) {
      // A row of weekdays or of head counts has no name either, but none of the people's codes.
      const shiftCells = cells.filter(({ code }) => usedCodes.has(code) || parseTimeRange(code));
      const shiftDays = compact(shiftCells.map(({ index }) => days?.[index]));
      problems.push({ ...fields, kind, days: kind === 'noName' ? shiftDays : null });
    }
    for (const { index, code } of kind === null ? cells : []) {
      const day = days?.[index];
      if (day) entries.push({ ...fields, day, code });
      else problems.push({ ...fields, kind: 'invalidDate', value: headings[index], days: [] });
    }
  }
  const ignoredColumns = listUnusedColumns(table, mapping).filter(
    (index) => !dayColumns.includes(index),
  );
  return { layout: 'grid', ...questions, entries, problems, ignoredColumns };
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
