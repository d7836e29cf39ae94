import { range, uniqBy } from 'es-toolkit';
import { getCell, type ColumnMapping, type Table } from '../tables/columns';
import type { RoomColumn } from './roomTable';

const BED_COUNT = /^[1-9]\d?$/;
const PLURAL_HEADING = /s$/i;

/** Whether "Beds" could say how many beds a room has: it holds small numbers, one for each room. */
export function canHoldBedCounts(
  { headings, rows }: Table,
  mapping: ColumnMapping<RoomColumn>,
): boolean {
  if (mapping.bed === undefined || !PLURAL_HEADING.test(headings[mapping.bed] ?? '')) return false;
  const bedRows = rows.filter((row) => getCell(row, mapping.bed) !== '');
  const roomRows = uniqBy(bedRows, (row) =>
    [mapping.department, mapping.prefix, mapping.room]
      .map((index) => getCell(row, index))
      .join('\t'),
  );
  return (
    bedRows.length > 0 &&
    roomRows.length === bedRows.length &&
    bedRows.every((row) => BED_COUNT.test(getCell(row, mapping.bed)))
  );
}

/** Replaces a row that counts 3 beds with the rows of beds 1, 2 and 3. */
export function expandBedCounts(table: Table, mapping: ColumnMapping<RoomColumn>): Table {
  const rows = table.rows.flatMap((row) => {
    const bedCount = getCell(row, mapping.bed);
    if (!BED_COUNT.test(bedCount)) return row;
    return range(1, Number(bedCount) + 1).map((bedNumber) => ({
      ...row,
      cells: row.cells.map((cell, index) => (index === mapping.bed ? String(bedNumber) : cell)),
    }));
  });
  return { ...table, rows };
}
