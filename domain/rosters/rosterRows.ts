// Reads a roster that has one shift in each row.
import { compact } from 'es-toolkit';
import { addCalendarDays, type Day } from '../calendarDays';
import { getCell, listUnusedColumns } from '../tables/columns';
import type { TableRow } from '../tables/sheet';
import { parseDateTexts, resolveDay, splitDateAndTime } from './dates';
import { parseTimeRange } from './times';
import {
  readDates,
  readRow,
  type RosterEntry,
  type RosterProblem,
  type RosterReading,
  type RosterSource,
} from './rosterReading';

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

export function readShiftRows(source: RosterSource): RosterReading {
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
