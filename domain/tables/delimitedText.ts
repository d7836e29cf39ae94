import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { createRows, createTableSource, MAX_FILE_BYTE_COUNT, type TableSource } from './sheet';

/** Counts empty lines too, since the parser allocates an array for each. */
const MAX_LINE_COUNT = 50_000;
const SAMPLE_LINE_COUNT = 100;
/** A tie goes to the earlier delimiter, which is the less likely to be part of a name. */
const DELIMITERS = ['\t', ';', '|', ','];

function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_LINE_COUNT });
  const splitRecords = data.filter((record) => record.length > 1);
  if (splitRecords.length < 2) return 0;
  const recordCounts = countBy(splitRecords, (record) => record.length);
  return Math.max(...Object.entries(recordCounts).map(([width, count]) => Number(width) * count));
}

/**
 * The delimiter that yields the largest block of equally wide rows. Papa Parse's own guess reads
 * ten lines and expects no title rows.
 */
function findDelimiter(text: string): string {
  return maxBy(DELIMITERS, (delimiter) => scoreDelimiter(text, delimiter)) ?? '\t';
}

export function readDelimitedText(rawText: string, delimiter?: string): TableSource {
  if (rawText.length > MAX_FILE_BYTE_COUNT) return { error: { code: 'tooLarge' } };
  const lines = rawText.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return { error: { code: 'tooLarge' } };

  const text = lines.join('\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: delimiter ?? findDelimiter(text),
  });
  const [quoteError] = errors;
  if (quoteError) return { error: { code: 'unclosedQuote', value: (quoteError.row ?? 0) + 1 } };
  return createTableSource([{ name: '', rows: createRows(data) }]);
}
