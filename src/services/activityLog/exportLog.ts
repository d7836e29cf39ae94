import type { LogEntry } from '../../../domain/model/logEntry';
import { formatLogCsvHeader, formatLogCsvRows, type LogCsvContext } from './logCsv';
import { fetchLogPage, type LogFilter } from './logEntries';
import { saveCsvFile } from './saveCsvFile';

export const EXPORT_PAGE_SIZE = 1000;
const PAGE_TIMEOUT_MS = 60_000;
const FILE_NAME = 'wardlight-activity-log.csv';

interface ExportOptions extends LogCsvContext {
  hospitalId: string;
  filter: LogFilter;
  signal: AbortSignal;
  onProgress: (entryCount: number) => void;
}

/** Resolves to the number of entries, or to null if aborted. A failure saves no partial file. */
export async function exportLog(options: ExportOptions): Promise<number | null> {
  const { hospitalId, filter, signal, onProgress } = options;
  const parts = [formatLogCsvHeader(options)];
  let entryCount = 0;
  let page: LogEntry[] = [];
  do {
    const range = { after: page.at(-1), size: EXPORT_PAGE_SIZE };
    page = await fetchLogPage(hospitalId, filter, range, PAGE_TIMEOUT_MS);
    if (signal.aborted) return null;
    parts.push(formatLogCsvRows(options, page));
    entryCount += page.length;
    onProgress(entryCount);
  } while (page.length === EXPORT_PAGE_SIZE);

  await saveCsvFile(FILE_NAME, parts.join(''));
  return entryCount;
}
