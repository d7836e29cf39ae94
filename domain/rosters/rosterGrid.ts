// Reads a roster that has a row for each person and a column for each date.
import { compact, omit, uniq } from 'es-toolkit';
import { getCell, listUnusedColumns } from '../tables/columns';
import { readPersonName } from '../tables/nameColumns';
import type { TableRow } from '../tables/sheet';
import { findTitleMonth, parseDateTexts, resolveDayNumbers, type DateParts } from './dates';
import { parseTimeRange } from './times';
import {
  readDates,
  readRow,
  type RosterEntry,
  type RosterProblem,
  type RosterReading,
  type RosterSource,
} from './rosterReading';

/** A person's numeric codes can look like day numbers, but not this many without a repetition. */
const MIN_LABELLED_HEADER_DATE_COUNT = 5;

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

export function readGrid(source: RosterSource, dayColumns: number[]): RosterReading {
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
