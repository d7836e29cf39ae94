// Finds the rows of a room list that hold a footnote, a total, a remark or a section's heading.
import { compact, median } from 'es-toolkit';
import { getCell, hasTotalWord, type Table } from '../tables/columns';
import type { TableRow } from '../tables/sheet';

/** "* Closed", "Note: closed" and "40 beds". "#12" and "4:01" are rooms. */
const NOTE_PATTERN = /^[*†‡¹²³※]|:( |$)|[：。]|^\d+ (beds|rooms)$/i;
const MIN_EXTRA_WORD_COUNT = 2;

const countWords = (text: string) => text.split(' ').length;
const hasDigit = (text: string) => /\p{Nd}/u.test(text);

/** `labelColumns` are the indexes of the columns that name a room. A match can be a real room. */
export function findNoteRowNumbers(
  { rows }: Table,
  labelColumns: (number | undefined)[],
): Set<number> {
  const listLabelCells = (row: TableRow) =>
    compact(labelColumns.map((index) => getCell(row, index)));
  const labels = compact(rows.map((row) => listLabelCells(row).join(' ')));
  const typicalWordCount = median(labels.map(countWords));
  const areRoomsNumbered = labels.filter(hasDigit).length > labels.length / 2;

  function isNote(row: TableRow, previousRow: TableRow | undefined): boolean {
    const cells = listLabelCells(row);
    if (cells.some((cell) => NOTE_PATTERN.test(cell) || hasTotalWord(cell))) return true;
    // A department or a bed beside the text makes it a room, however unusual its name.
    const [text] = cells;
    if (text === undefined || compact(row.cells).length > 1) return false;
    const followsEmptyRow = row.rowNumber > (previousRow?.rowNumber ?? Infinity) + 1;
    return (
      countWords(text) >= typicalWordCount + MIN_EXTRA_WORD_COUNT ||
      (followsEmptyRow && areRoomsNumbered && !hasDigit(text))
    );
  }

  const noteRows = rows.filter((row, index) => isNote(row, rows[index - 1]));
  return new Set(noteRows.map(({ rowNumber }) => rowNumber));
}
