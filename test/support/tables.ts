import writeExcelFile, { type SheetData } from 'write-excel-file/universal-single-thread';
import {
  createTable,
  findHeaderIndex,
  guessColumns,
  type TableField,
} from '../../domain/tables/columns';
import { readTableFile } from '../../domain/tables/readTable';
import type { Sheet, TableSource } from '../../domain/tables/sheet';

export async function createWorkbook(dataBySheetName: Record<string, SheetData>): Promise<Buffer> {
  const sheets = Object.entries(dataBySheetName).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

export function getSheets(source: TableSource): Sheet[] {
  if (source.error) throw new Error(`Expected sheets, got the error ${source.error.code}`);
  return source.sheets;
}

/** The first sheet, with the header and the columns that the app would guess. */
export function guessTable<Name extends string>(source: TableSource, fields: TableField<Name>[]) {
  const rows = getSheets(source)[0]?.rows ?? [];
  const table = createTable(rows, findHeaderIndex(rows, fields));
  return { table, mapping: guessColumns(table.headings, fields) };
}

export function readCsv(text: string): Promise<TableSource> {
  return readTableFile('table.csv', Buffer.from(text));
}
