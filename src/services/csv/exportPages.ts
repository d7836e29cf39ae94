import type { PageRange } from '../pageRange';
import { formatCsvFile, formatCsvRows } from './formatCsv';
import { saveCsvFile } from './saveCsvFile';

export const EXPORT_PAGE_SIZE = 1000;
const PAGE_TIMEOUT_MS = 60_000;

export interface CsvLayout<Item> {
  fileName: string;
  headings: string[];
  buildRow: (item: Item) => string[];
}

interface ExportOptions<Item> extends CsvLayout<Item> {
  fetchPage: (range: PageRange<Item>) => Promise<Item[]>;
  signal: AbortSignal;
  onProgress: (rowCount: number) => void;
}

/** Resolves to the number of rows, or to null if aborted. A failure saves no partial file. */
export async function exportPages<Item>(options: ExportOptions<Item>): Promise<number | null> {
  const { fileName, headings, buildRow, fetchPage, signal, onProgress } = options;
  const parts = [formatCsvFile([headings])];
  let rowCount = 0;
  let page: Item[] = [];
  do {
    page = await fetchPage({
      after: page.at(-1),
      size: EXPORT_PAGE_SIZE,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    if (signal.aborted) return null;
    parts.push(formatCsvRows(page.map(buildRow)));
    rowCount += page.length;
    onProgress(rowCount);
  } while (page.length === EXPORT_PAGE_SIZE);

  await saveCsvFile(fileName, parts.join(''));
  return rowCount;
}
