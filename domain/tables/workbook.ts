import { sumBy } from 'es-toolkit';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { createRows, createTableSource, type TableSource } from './sheet';

const MAX_UNPACKED_BYTE_COUNT = 20_000_000;
/** read-excel-file pads every sheet to a rectangle, so one distant cell can exhaust memory. */
const MAX_CELL_COUNT = 2_000_000;
const MINUTE_MS = 60_000;
/** A time without a date is stored as a date in 1899, or in 1904 in older Mac workbooks. */
const LAST_EPOCH_YEAR = 1904;

const ROW_TAG = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)[^<>]*[^/<>]>/g;

/** Returns null if the XML parts declare more than the limit. fflate never exceeds a declaration. */
function unpackXmlParts(bytes: Uint8Array): Unzipped | null {
  let byteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      return byteCount <= MAX_UNPACKED_BYTE_COUNT;
    },
  });
  return byteCount <= MAX_UNPACKED_BYTE_COUNT ? parts : null;
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function countAllocatedCells(xml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const [, row] of xml.matchAll(ROW_TAG)) rowCount = Math.max(rowCount, Number(row));
  for (const [, column = '', row] of xml.matchAll(FILLED_CELL_TAG)) {
    filledRowCount = Math.max(filledRowCount, Number(row));
    columnCount = Math.max(columnCount, parseColumnNumber(column));
  }
  return rowCount + filledRowCount * columnCount;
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

export async function readWorkbook(bytes: Uint8Array): Promise<TableSource> {
  try {
    const parts = unpackXmlParts(bytes);
    if (parts === null) return { error: { code: 'tooLarge' } };
    const cellCount = sumBy(Object.values(parts), (part) => countAllocatedCells(strFromU8(part)));
    if (cellCount > MAX_CELL_COUNT) return { error: { code: 'tooLarge' } };

    // The library inflates a part above 512 kB in a Worker, which Hermes lacks and the site's
    // content security policy forbids. An archive of stored parts needs no inflating.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return createTableSource(
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: createRows(data.map((row) => row.map(formatCell))),
      })),
    );
  } catch {
    return { error: { code: 'unreadableWorkbook' } };
  }
}
