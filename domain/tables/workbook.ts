import { groupBy, sumBy } from 'es-toolkit';
import type { Unzipped, unzipSync } from 'fflate';
import type { Row } from 'read-excel-file/universal';
import { createRows, createTableSource, type TableRow, type TableSource } from './sheet';
import { listSheetDetails, type SheetDetails } from './workbookXml';

const MAX_UNPACKED_BYTE_COUNT = 20_000_000;
/** Without this limit, one distant cell would exhaust memory. */
const MAX_CELL_COUNT = 2_000_000;
const MINUTE_MS = 60_000;
/** A time without a date is stored as a date in 1899, or in 1904 in older Mac workbooks. */
const LAST_EPOCH_YEAR = 1904;

/** Returns null if the XML parts declare more than the limit. fflate never exceeds a declaration. */
function unpackXmlParts(bytes: Uint8Array, unzip: typeof unzipSync): Unzipped | null {
  let byteCount = 0;
  const parts = unzip(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      return byteCount <= MAX_UNPACKED_BYTE_COUNT;
    },
  });
  return byteCount <= MAX_UNPACKED_BYTE_COUNT ? parts : null;
}

/** Returns "2027-03-27", "19:00" or "2027-03-27 19:00". The library puts the cell's time in UTC. */
function formatDateCell(date: Date): string {
  const roundedDate = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day = '', time = ''] = roundedDate.toISOString().slice(0, 16).split('T');
  if (roundedDate.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return formatDateCell(value);
  // Spreadsheets display 15 significant digits, which hides binary rounding errors.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
}

function formatPaddedNumber(value: number, format: string): string {
  const [, fractionZeros = ''] = format.split('.');
  return value.toFixed(fractionZeros.length).padStart(format.length, '0');
}

/** The cells as the spreadsheet displays them. A merged cell's value stands in each of its rows. */
function formatRecords(data: Row[], details: SheetDetails | undefined): string[][] {
  const records = data.map((row) => row.map(formatCell));
  for (const { rowIndex, columnIndex, format } of details?.paddedCells ?? []) {
    const [record, value] = [records[rowIndex], data[rowIndex]?.[columnIndex]];
    if (record && typeof value === 'number')
      record[columnIndex] = formatPaddedNumber(value, format);
  }
  for (const { rowIndex, columnIndex, lastRowIndex } of details?.mergedRanges ?? []) {
    const [firstRecord, ...otherRecords] = records.slice(rowIndex, lastRowIndex + 1);
    // A row with no value of its own, such as the lower half of a tall heading, stays empty.
    for (const record of otherRecords.filter((cells) => cells.some(Boolean))) {
      record[columnIndex] = firstRecord?.[columnIndex] ?? '';
    }
  }
  return records;
}

function createSheetRows(data: Row[], details: SheetDetails | undefined): TableRow[] {
  const rangesByRowNumber = groupBy(details?.mergedRanges ?? [], ({ rowIndex }) => rowIndex + 1);
  return createRows(formatRecords(data, details)).map((row) => ({
    ...row,
    mergedRanges: rangesByRowNumber[row.rowNumber],
  }));
}

/** Rejects only if the libraries cannot be downloaded. */
export async function readWorkbook(bytes: Uint8Array): Promise<TableSource> {
  const { readXlsxFile, strFromU8, unzipSync, zipSync } = await import('./workbookLibraries');
  try {
    const parts = unpackXmlParts(bytes, unzipSync);
    if (parts === null) return { error: { code: 'tooLarge' } };
    const sheetDetails = listSheetDetails((path) => strFromU8(parts[path] ?? new Uint8Array()));
    const cellCount = sumBy(sheetDetails, (details) => details.cellCount);
    if (cellCount > MAX_CELL_COUNT) return { error: { code: 'tooLarge' } };

    // The library inflates a part above 512 kB in a Worker, which Hermes lacks and the site's
    // content security policy forbids. An archive of stored parts needs no inflating.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return createTableSource(
      sheets.flatMap(({ sheet, data }, index) => {
        const details = sheetDetails[index];
        if (details?.isHidden) return [];
        return { name: sheet, rows: createSheetRows(data, details) };
      }),
    );
  } catch {
    return { error: { code: 'unreadableWorkbook' } };
  }
}
