// What the readers of both roster layouts share.
import { type Day } from '../calendarDays';
import { getCell, hasExtraCells, type ColumnMapping, type Table } from '../tables/columns';
import { readPersonName, type NameColumn } from '../tables/nameColumns';
import type { TableRow } from '../tables/sheet';
import { findDateOrder, parseDateTexts, resolveDay, type DateOrder, type Month } from './dates';

export type RosterColumn = NameColumn | 'date' | 'start' | 'end' | 'code' | 'department';
export type RosterMapping = ColumnMapping<RosterColumn>;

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

export interface RosterSource {
  table: Table;
  mapping: RosterMapping;
  sheetName: string;
  answers: DateAnswers;
  today: Day;
}

/** `days` is null until the order is known. */
export function readDates(texts: string[], { answers, today }: RosterSource) {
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
export function readRow(row: TableRow, { table, mapping }: RosterSource) {
  const name = readPersonName(row, mapping);
  const fields = {
    rowNumber: row.rowNumber,
    name,
    departmentName: getCell(row, mapping.department),
  };
  if (hasExtraCells(row, table, mapping)) return { fields, kind: 'extraCells' as const };
  return { fields, kind: name === '' ? ('noName' as const) : null };
}
