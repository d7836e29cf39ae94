import { countKnownHeadings, type TableField } from './columns';
import { readDelimitedText } from './delimitedText';
import { MAX_FILE_BYTE_COUNT, type TableSource } from './sheet';
import { readWorkbook } from './workbook';

/** Includes the formats that are refused, so that they get the message for workbooks. */
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const MIN_GRID_COLUMN_COUNT = 3;

/** Reads a workbook or UTF-8 delimited text, according to the extension of `fileName`. */
export async function readTableFile(fileName: string, bytes: Uint8Array): Promise<TableSource> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) return { error: { code: 'tooLarge' } };
  if (WORKBOOK_EXTENSION.test(fileName)) return readWorkbook(bytes);

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { error: { code: 'notUtf8' } };
  }
  // UTF-16 without a byte order mark is valid UTF-8 with NUL characters.
  return text.includes('\0') ? { error: { code: 'notUtf8' } } : readDelimitedText(text);
}

/**
 * Spreadsheets copy cells with tabs. Another delimiter counts only if it splits a row of headings,
 * because a comma in a single pasted column belongs to the cell.
 */
export function readPastedTable(text: string, fields: TableField[]): TableSource {
  const source = readDelimitedText(text);
  const rows = source.error ? [] : source.sheets.flatMap((sheet) => sheet.rows);
  // A roster's grid has one known heading, which its dates follow.
  const wideRows = rows.filter(({ cells }) => cells.length >= MIN_GRID_COLUMN_COUNT);
  const hasHeadings =
    countKnownHeadings(rows, fields) >= 2 || countKnownHeadings(wideRows, fields) >= 1;
  return hasHeadings ? source : readDelimitedText(text, '\t');
}
