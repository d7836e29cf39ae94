import Papa from 'papaparse';
import { normalizeLabel, getLabelKey, MAX_IMPORT_ROW_COUNT } from './labels';

const COLUMNS = ['department', 'room', 'bed'] as const;
type Column = (typeof COLUMNS)[number];

/** The column headings in the administrator's language. The English ones are always understood. */
export type ColumnHeadings = Record<Column, string>;

const ENGLISH_HEADINGS: Record<Column, string[]> = {
  department: ['department', 'department name', 'dept', 'ward', 'unit'],
  room: ['room', 'room name', 'room number', 'room no', 'label'],
  bed: ['bed', 'bed number', 'bed no'],
};

/** The number of lines searched for the header, which can follow titles and empty rows. */
const MAX_HEADER_LINE_COUNT = 50;

export interface RoomRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** Null if the source names no departments. */
  departmentName: string | null;
  label: string;
  hasExtraCells: boolean;
}

export type RoomSourceError =
  | { code: 'notUtf8' | 'noHeader' | 'noRows' | 'tooManyRows' | 'fileTooLarge' }
  | { code: 'unclosedQuote' | 'invalidRange'; value: string };

/** The rooms that a file, pasted rows or a range describe. */
export type RoomSource =
  { rows: RoomRow[]; ignoredHeadings: string[]; error: null } | { error: RoomSourceError };

interface TableLayout {
  delimiter: string;
  /** The known column at each cell index, or null for one that is ignored. */
  columns: (Column | null)[];
  /** Empty if the table has no header. */
  headings: string[];
}

function findColumn(heading: string, localHeadings: ColumnHeadings): Column | null {
  const key = getLabelKey(heading.replace(/[_.:#]/g, ' '));
  const matchesKey = (column: Column) =>
    ENGLISH_HEADINGS[column].includes(key) || getLabelKey(localHeadings[column]) === key;
  return COLUMNS.find(matchesKey) ?? null;
}

/** The header is the first line that names a room or bed column. It also fixes the delimiter. */
function findHeaderLayout(text: string, localHeadings: ColumnHeadings): TableLayout | null {
  for (const line of text.split('\n', MAX_HEADER_LINE_COUNT)) {
    const { data, meta } = Papa.parse<string[]>(line);
    const headings = (data[0] ?? []).map(normalizeLabel);
    const columns = headings
      .map((heading) => findColumn(heading, localHeadings))
      .map((column, index, all) => (all.indexOf(column) === index ? column : null));
    if (columns.includes('room') || columns.includes('bed')) {
      // In a single column, a comma belongs to the label.
      return { delimiter: headings.length === 1 ? '\t' : meta.delimiter, columns, headings };
    }
  }
  return null;
}

function readRow(cells: string[], rowNumber: number, { columns, headings }: TableLayout): RoomRow {
  const getCell = (column: Column) => cells[columns.indexOf(column)] ?? '';
  const lastColumnIndex = columns.findLastIndex((column, index) => column ?? headings[index]);
  const isRoomMissing = columns.includes('room') && getCell('room') === '';
  return {
    rowNumber,
    departmentName: columns.includes('department') ? getCell('department') : null,
    label: isRoomMissing ? '' : normalizeLabel(`${getCell('room')} ${getCell('bed')}`),
    // An unquoted comma adds a cell after the last column and would otherwise truncate the label.
    hasExtraCells: cells.slice(lastColumnIndex + 1).some((cell) => cell !== ''),
  };
}

function readTable(text: string, layout: TableLayout): RoomSource {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: layout.delimiter });
  const [quoteError] = errors;
  if (quoteError !== undefined) {
    return { error: { code: 'unclosedQuote', value: String((quoteError.row ?? 0) + 1) } };
  }

  const records = data.map((cells, index) => ({
    cells: cells.map(normalizeLabel),
    rowNumber: index + 1,
  }));
  const headerText = layout.headings.join('');
  const isHeader = (cells: string[]) => headerText !== '' && cells.join('') === headerText;
  const rows = records
    .slice(records.findIndex(({ cells }) => isHeader(cells)) + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== '') && !isHeader(cells))
    .map(({ cells, rowNumber }) => readRow(cells, rowNumber, layout));

  if (rows.length === 0) return { error: { code: 'noRows' } };
  if (rows.length > MAX_IMPORT_ROW_COUNT) return { error: { code: 'tooManyRows' } };
  const ignoredHeadings = layout.headings.filter(
    (heading, index) => heading !== '' && layout.columns[index] === null,
  );
  return { rows, ignoredHeadings, error: null };
}

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** A file needs a header, because the order of its columns is otherwise a guess. */
export function parseRoomFile(bytes: Uint8Array, localHeadings: ColumnHeadings): RoomSource {
  let text: string;
  try {
    text = normalizeLineEndings(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return { error: { code: 'notUtf8' } };
  }
  const layout = findHeaderLayout(text, localHeadings);
  return layout === null ? { error: { code: 'noHeader' } } : readTable(text, layout);
}

/** Spreadsheets copy cells with tabs. Without a header, rows are "room" or "department, room". */
export function parsePastedRooms(pastedText: string, localHeadings: ColumnHeadings): RoomSource {
  const text = normalizeLineEndings(pastedText);
  const columns: Column[] = /\t[^\S\n]*\S/.test(text) ? ['department', 'room'] : ['room'];
  const layout = findHeaderLayout(text, localHeadings);
  return readTable(text, layout ?? { delimiter: '\t', columns, headings: [] });
}
