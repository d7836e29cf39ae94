import { isEqual, orderBy } from 'es-toolkit';
import {
  DEPARTMENT_HEADINGS,
  getCell,
  hasExtraCells,
  listUnusedColumns,
  type ColumnMapping,
  type Table,
  type TableField,
} from '../tables/columns';
import type { TableRow } from '../tables/sheet';
import { getLabelKey, normalizeLabel } from './labels';
import { findNoteRowNumbers } from './noteRows';

export interface RoomRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** Null if the source names no departments. */
  departmentName: string | null;
  label: string;
  hasExtraCells: boolean;
  /** A spreadsheet turns a room such as 4-11 into a date. */
  hasDateValue?: boolean;
  /** Such as a footnote or a total in the room column. */
  isLikelyNote?: boolean;
  /** The cells of the unused columns. */
  otherCells?: string[];
}

const ROOM_HEADINGS = [
  ...['room', 'label', 'rm', 'bay', 'zimmer', 'raum', 'habitación', 'chambre', 'stanza', 'camera'],
  ...['quarto', 'oda', 'палата', 'الغرفة', 'कमरा', '病房'],
];
const BED_HEADINGS = [
  ...['bed', 'bett', 'cama', 'lit', 'letto', 'leito', 'yatak'],
  ...['койка', 'ліжко', 'السرير', 'बेड', '床位', '床号'],
];
const DATE_VALUE = /^\d{4}-\d{2}-\d{2}/;

export type RoomColumn = 'department' | 'room' | 'bed' | 'prefix';

export function createRoomFields(labels: Record<RoomColumn, string>): TableField<RoomColumn>[] {
  return [
    { name: 'department', label: labels.department, headings: DEPARTMENT_HEADINGS },
    { name: 'room', label: labels.room, headings: ROOM_HEADINGS },
    { name: 'bed', label: labels.bed, headings: BED_HEADINGS },
    { name: 'prefix', label: labels.prefix, headings: [] },
  ];
}

/** Pasted cells without a header are "room", "department, room" or "department, room, bed". */
export function getHeaderlessRoomMapping(columnCount: number): ColumnMapping<RoomColumn> {
  if (columnCount === 1) return { room: 0 };
  return columnCount === 2 ? { department: 0, room: 1 } : { department: 0, room: 1, bed: 2 };
}

type RoomCells = Record<RoomColumn, string>;

function readCells(row: TableRow, mapping: ColumnMapping<RoomColumn>): RoomCells {
  return {
    department: getCell(row, mapping.department),
    prefix: getCell(row, mapping.prefix),
    room: getCell(row, mapping.room),
    bed: getCell(row, mapping.bed),
  };
}

/** A value continues only within the same department, and a room only from one bed to the next. */
function fillFromAbove(cells: RoomCells, above: RoomCells | undefined): RoomCells {
  if (!above || (cells.department !== '' && cells.department !== above.department)) return cells;
  const prefix = cells.prefix || above.prefix;
  const isNextBed = prefix === above.prefix && cells.bed !== '' && above.bed !== '';
  const room = cells.room || (isNextBed ? above.room : '');
  return { department: above.department, prefix, room, bed: cells.bed };
}

function listFilledCells({ rows }: Table, mapping: ColumnMapping<RoomColumn>): RoomCells[] {
  const filledCells: RoomCells[] = [];
  for (const row of rows) {
    filledCells.push(fillFromAbove(readCells(row, mapping), filledCells.at(-1)));
  }
  return filledCells;
}

/** Whether empty cells could stand for the value above them, as they do below a merged cell. */
export function canFillDown(table: Table, mapping: ColumnMapping<RoomColumn>): boolean {
  const filledCells = listFilledCells(table, mapping);
  return table.rows.some((row, index) => !isEqual(readCells(row, mapping), filledCells[index]));
}

/**
 * `shouldFillDown` is null until the user has answered. A row that depends on the answer then has
 * no label or no department, so that it cannot be imported under a wrong name.
 */
export function readRoomRows(
  table: Table,
  mapping: ColumnMapping<RoomColumn>,
  shouldFillDown: boolean | null,
): RoomRow[] {
  const filledCells = listFilledCells(table, mapping);
  const unusedColumns = listUnusedColumns(table, mapping);
  const noteRowNumbers = findNoteRowNumbers(table, [mapping.room, mapping.bed]);

  return table.rows.flatMap((row, index) => {
    const ownCells = readCells(row, mapping);
    const filled = filledCells[index] ?? ownCells;
    const { department, prefix, room, bed } = shouldFillDown ? filled : ownCells;
    const isSectionHeading = row.cells.filter(Boolean).length === 1 && ownCells.department !== '';
    if (shouldFillDown && isSectionHeading) return [];

    const isUndecided =
      shouldFillDown === null && (room !== filled.room || prefix !== filled.prefix);
    const hasLabel = !isUndecided && room + bed !== '';
    return {
      rowNumber: row.rowNumber,
      departmentName: mapping.department === undefined ? null : department,
      label: hasLabel ? normalizeLabel(`${prefix} ${room} ${bed}`) : '',
      hasExtraCells: hasExtraCells(row, table, mapping),
      hasDateValue: DATE_VALUE.test(room) || DATE_VALUE.test(bed),
      isLikelyNote: noteRowNumbers.has(row.rowNumber),
      otherCells: unusedColumns.map((columnIndex) => getCell(row, columnIndex)),
    };
  });
}

/** The unused column that separates the most rows of one name, preferring a wing to a serial number. */
export function findDistinguishingColumn(
  table: Table,
  mapping: ColumnMapping<RoomColumn>,
  rows: RoomRow[],
): number | undefined {
  const countNames = (getExtraCell: (row: RoomRow) => string | undefined) =>
    new Set(
      rows.map((row) => getLabelKey(`${row.departmentName}|${row.label}|${getExtraCell(row)}`)),
    ).size;
  const nameCount = countNames(() => '');
  const candidates = listUnusedColumns(table, mapping).map((columnIndex, index) => ({
    columnIndex,
    nameCount: countNames((row) => row.otherCells?.[index]),
    valueCount: new Set(rows.map((row) => row.otherCells?.[index])).size,
  }));
  const [best] = orderBy(candidates, ['nameCount', 'valueCount'], ['desc', 'asc']);
  return best && best.nameCount > nameCount ? best.columnIndex : undefined;
}
