import { maxBy, partition, sortBy, sumBy } from 'es-toolkit';
import { normalizeLabel } from '../rooms/labels';
import { foldText } from '../text';
import type { Sheet, TableRow } from './sheet';

/** The header can follow titles and notes. */
export const MAX_HEADER_ROW_COUNT = 30;

/** A value that an import reads from one column. */
export interface TableField<Name extends string = string> {
  name: Name;
  /** The documented heading in the user's language, which wins over `headings`. */
  label: string;
  /** Other headings of the column, the most specific first. */
  headings: readonly string[];
}

/** The column index of each field that has a column. */
export type ColumnMapping<Name extends string = string> = Partial<Record<Name, number>>;

export interface Table {
  /** The rows above the header. */
  titleRows: TableRow[];
  /** One for each column. A column without a heading has an empty string. */
  headings: string[];
  rows: TableRow[];
  /** Where the header is repeated. These rows are not in `rows`. */
  repeatedHeaderRowNumbers: number[];
  /** Cells after this count have no heading and follow the last one. Null without a header. */
  headerCellCount: number | null;
}

export const DEPARTMENT_HEADINGS = [
  ...['department', 'dept', 'ward', 'nurse unit', 'nursing unit', 'unit', 'abteilung', 'station'],
  ...['departamento', 'servicio', 'unidad', 'service', 'reparto', 'setor', 'bölüm', 'servis'],
  ...['отделение', 'відділення', 'القسم', 'विभाग', '科室', '病区'],
];

/** "Room no." and "Ward name" mean "Room" and "Ward". */
const IDENTIFIER_SUFFIX = / (name|number|no|nr|num|code|id)$/;

const TOTAL_WORDS = [
  ...['totals?', 'sub ?totals?', 'grand total', 'summe', 'gesamt', 'totale', 'toplam', 'итого'],
  ...['всего', 'разом', 'усього', 'المجموع', 'कुल', '合计', '总计'],
];
/** "Total" or "Total beds: 40", but not the department "Total Joint Unit". */
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS.join('|')})( (beds|rooms|staff))?( \\d+)?$`);
const TOTAL_WORD = new RegExp(`(^| )(${TOTAL_WORDS.join('|')})( |\\d|$)`);

function getHeadingKey(heading: string): string {
  const words = heading.replace(/\(.*?\)/g, '').replace(/[_.:#*/-]/g, ' ');
  return foldText(normalizeLabel(words));
}

interface ColumnMatch<Name extends string> {
  name: Name;
  columnIndex: number;
  /** Only the heading's last word matches, as in "Patient room" but not in "Room type". */
  isPartial: boolean;
  rank: number;
}

function createColumnMatcher<Name extends string>(fields: TableField<Name>[]) {
  const knownHeadings = fields.flatMap(({ name, label, headings }) =>
    [label, ...headings].map((heading, rank) => ({ name, rank, key: getHeadingKey(heading) })),
  );

  function listCellMatches(cell: string, columnIndex: number): ColumnMatch<Name>[] {
    const fullKey = getHeadingKey(cell);
    const stem = fullKey.replace(IDENTIFIER_SUFFIX, '');
    // "Ward name" is preferred to "Ward code".
    const penalty = /(code|id)$/.test(fullKey) && stem !== fullKey ? 0.5 : 0;
    return knownHeadings.flatMap(({ name, rank, key }) => {
      const isExact = [fullKey, stem].some((text) => text === key || text === `${key}s`);
      if (!isExact && !stem.endsWith(` ${key}`)) return [];
      return [{ name, columnIndex, isPartial: !isExact, rank: rank + penalty }];
    });
  }

  /** Gives each field its best column, and each column to at most one field. */
  return function matchColumns(cells: string[]): ColumnMatch<Name>[] {
    const matches: ColumnMatch<Name>[] = [];
    for (const match of sortBy(cells.flatMap(listCellMatches), ['isPartial', 'rank'])) {
      const isTaken = matches.some(
        ({ name, columnIndex }) => name === match.name || columnIndex === match.columnIndex,
      );
      if (!isTaken) matches.push(match);
    }
    return matches;
  };
}

export function guessColumns<Name extends string>(
  headings: string[],
  fields: TableField<Name>[],
): ColumnMapping<Name> {
  const mapping: ColumnMapping<Name> = {};
  for (const { name, columnIndex } of createColumnMatcher(fields)(headings)) {
    mapping[name] = columnIndex;
  }
  return mapping;
}

/** A partial match counts as half a heading. */
function listHeadingCounts(rows: TableRow[], fields: TableField[]): number[] {
  const matchColumns = createColumnMatcher(fields);
  return rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map(({ cells }) => sumBy(matchColumns(cells), ({ isPartial }) => (isPartial ? 0.5 : 1)));
}

/** The number of known headings in the row that has the most. */
export function countKnownHeadings(rows: TableRow[], fields: TableField[]): number {
  return Math.max(0, ...listHeadingCounts(rows, fields));
}

/** The index in `rows` of the first row with the most known headings, or null if none has one. */
export function findHeaderIndex(rows: TableRow[], fields: TableField[]): number | null {
  const counts = listHeadingCounts(rows, fields);
  const maxCount = Math.max(...counts);
  return maxCount >= 1 ? counts.indexOf(maxCount) : null;
}

/** The likely header of a file whose headings are all unknown. */
export function findWidestRowIndex(rows: TableRow[]): number {
  const widths = rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }) => cells.length);
  return widths.indexOf(Math.max(...widths));
}

export function guessSheet(sheets: Sheet[], fields: TableField[]): Sheet | undefined {
  return maxBy(sheets, ({ rows }) => countKnownHeadings(rows, fields));
}

/** True for "Total ICU" and "40 beds in total" too, and so for some names. */
export function hasTotalWord(text: string): boolean {
  return TOTAL_WORD.test(getHeadingKey(text));
}

function isTotalsRow({ cells }: TableRow): boolean {
  return TOTAL_LABEL.test(getHeadingKey(cells.find(Boolean) ?? ''));
}

/** Omits totals rows, and repetitions of the header, which printed lists have on every page. */
export function createTable(sheetRows: TableRow[], headerIndex: number | null): Table {
  const headerCells = headerIndex === null ? null : (sheetRows[headerIndex]?.cells ?? null);
  const headerText = headerCells?.join('\t');
  const [repeatedHeaders, bodyRows] = partition(
    sheetRows.slice(headerIndex === null ? 0 : headerIndex + 1),
    ({ cells }) => cells.join('\t') === headerText,
  );
  const rows = bodyRows.filter((row) => !isTotalsRow(row));
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    headerCells?.length ?? 0,
  );
  return {
    titleRows: sheetRows.slice(0, headerIndex ?? 0),
    headings: Array.from({ length: columnCount }, (_, index) => headerCells?.[index] ?? ''),
    rows,
    repeatedHeaderRowNumbers: repeatedHeaders.map(({ rowNumber }) => rowNumber),
    headerCellCount: headerCells?.length ?? null,
  };
}

/** Returns an empty string for a field without a column. */
export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** An unquoted delimiter shifts a row's cells past the last heading and truncates a value. */
export function hasExtraCells(row: TableRow, table: Table, mapping: ColumnMapping): boolean {
  const mappedCounts = Object.values(mapping).map((index = -1) => index + 1);
  return row.cells.length > Math.max(table.headerCellCount ?? Infinity, ...mappedCounts);
}

/** The indexes of the columns that hold values and belong to no field. */
export function listUnusedColumns({ headings, rows }: Table, mapping: ColumnMapping): number[] {
  const usedIndexes = Object.values(mapping);
  return [...headings.keys()].filter(
    (index) => !usedIndexes.includes(index) && rows.some((row) => getCell(row, index) !== ''),
  );
}
