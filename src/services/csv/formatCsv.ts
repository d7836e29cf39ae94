import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses cells that span lines or start with spaces. */
const FORMULA_START = /^([\t\r]|\s*[=+\-@])/;

export function formatCsvRows(rows: string[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes: true })}\r\n`;
}

/** The start of a file. Append further rows with `formatCsvRows`. */
export function formatCsvFile(rows: string[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
