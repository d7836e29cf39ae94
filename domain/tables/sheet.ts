import { normalizeLabel } from '../rooms/labels';

export const MAX_FILE_BYTE_COUNT = 5_000_000;
const MAX_COLUMN_COUNT = 400;

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** Normalized by `normalizeLabel`, without trailing empty cells. */
  cells: string[];
  /** The workbook's merged ranges that start in this row. Only the first column has the value. */
  mergedRanges?: { columnIndex: number; lastColumnIndex: number }[];
}

export interface Sheet {
  /** Empty for CSV and pasted cells. */
  name: string;
  /** Empty rows are omitted. */
  rows: TableRow[];
}

export interface TableError {
  code: 'notUtf8' | 'unreadableWorkbook' | 'tooLarge' | 'tooManyRows' | 'noRows' | 'unclosedQuote';
  /** The row number of `unclosedQuote`, or the limit of `tooManyRows`. */
  value?: number;
}

/** On success there is at least one sheet, and every sheet has a row. */
export type TableSource = { sheets: Sheet[]; error: null } | { error: TableError };

export function createRows(records: string[][]): TableRow[] {
  return records.flatMap((record, index) => {
    const cells = record.map((cell) => cell && normalizeLabel(cell));
    const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
    return cellCount === 0 ? [] : [{ rowNumber: index + 1, cells: cells.slice(0, cellCount) }];
  });
}

export function createTableSource(allSheets: Sheet[]): TableSource {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) return { error: { code: 'noRows' } };
  if (sheets.some(({ rows }) => rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT))) {
    return { error: { code: 'tooLarge' } };
  }
  return { sheets, error: null };
}
