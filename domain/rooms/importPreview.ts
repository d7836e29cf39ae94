import { groupBy, isEqual, partition, pick, uniqBy } from 'es-toolkit';
import { MAX_NAME_LENGTH, MAX_ROOM_LABEL_LENGTH } from '../limits';
import type { Department, Room } from '../model/hospital';
import { getLabelKey, hasInvalidCharacters } from './labels';
import type { RoomRow } from './roomTable';

export type RowError =
  | 'note'
  | 'extraCells'
  | 'missingDepartment'
  | 'missingRoom'
  | 'departmentTooLong'
  | 'roomTooLong'
  | 'unreadable'
  | 'dateValue'
  | 'repeated'
  | 'sameName';

export interface ImportRow {
  departmentName: string;
  label: string;
}

export interface PreviewRow extends ImportRow {
  rowNumber: number;
  status: 'new' | 'existing' | RowError;
}

export interface ImportPreview {
  /** The rows without an error. */
  rows: PreviewRow[];
  newRows: PreviewRow[];
  errorRows: PreviewRow[];
  newDepartmentNames: string[];
}

interface ExistingRooms {
  departments: Pick<Department, 'id' | 'name'>[];
  rooms: Pick<Room, 'departmentId' | 'label'>[];
}

function getRowKey({ departmentName, label }: ImportRow): string {
  return `${getLabelKey(departmentName)}\n${getLabelKey(label)}`;
}

function getExistingKeys({ departments, rooms }: ExistingRooms): Set<string> {
  const departmentNames = new Map(departments.map(({ id, name }) => [id, name]));
  return new Set(
    rooms.map(({ departmentId, label }) =>
      getRowKey({ departmentName: departmentNames.get(departmentId) ?? '', label }),
    ),
  );
}

/** The rows that an import has to create, each once. */
export function selectNewRows(rows: ImportRow[], existing: ExistingRooms): ImportRow[] {
  const existingKeys = getExistingKeys(existing);
  return uniqBy(rows, getRowKey).filter((row) => !existingKeys.has(getRowKey(row)));
}

export function listNewDepartmentNames(
  rows: ImportRow[],
  departments: Pick<Department, 'name'>[],
): string[] {
  const existingKeys = new Set(departments.map(({ name }) => getLabelKey(name)));
  const names = rows.map((row) => row.departmentName);
  return uniqBy(names, getLabelKey).filter((name) => !existingKeys.has(getLabelKey(name)));
}

function findRowError(
  row: ImportRow & Pick<RoomRow, 'hasExtraCells' | 'hasDateValue' | 'isLikelyNote'>,
): RowError | null {
  const { departmentName, label } = row;
  if (row.isLikelyNote) return 'note';
  if (row.hasExtraCells) return 'extraCells';
  if (departmentName === '') return 'missingDepartment';
  if (label === '') return 'missingRoom';
  if (row.hasDateValue) return 'dateValue';
  if (hasInvalidCharacters(departmentName + label)) return 'unreadable';
  if (departmentName.length > MAX_NAME_LENGTH) return 'departmentTooLong';
  if (label.length > MAX_ROOM_LABEL_LENGTH) return 'roomTooLong';
  return null;
}

/** `defaultDepartmentName` applies to a source that names no departments. */
export function createImportPreview(
  sourceRows: RoomRow[],
  defaultDepartmentName: string,
  existing: ExistingRooms,
): ImportPreview {
  const existingKeys = getExistingKeys(existing);
  const keyedRows = sourceRows.map((sourceRow) => {
    const row = { ...sourceRow, departmentName: sourceRow.departmentName ?? defaultDepartmentName };
    return { ...row, key: getRowKey(row), error: findRowError(row) };
  });
  const rowsByKey = groupBy(
    keyedRows.filter((row) => row.error === null),
    (row) => row.key,
  );
  // Rows of one name that differ in another column are different beds.
  const collidingKeys = new Set(
    Object.entries(rowsByKey)
      .filter(([, group]) => group.some((row) => !isEqual(row.otherCells, group[0]?.otherCells)))
      .map(([key]) => key),
  );

  function getStatus(row: (typeof keyedRows)[number]): PreviewRow['status'] {
    if (row.error !== null) return row.error;
    if (collidingKeys.has(row.key)) return 'sameName';
    if (rowsByKey[row.key]?.[0] !== row) return 'repeated';
    return existingKeys.has(row.key) ? 'existing' : 'new';
  }

  const [rows, errorRows] = partition(
    keyedRows.map((row): PreviewRow => ({
      ...pick(row, ['rowNumber', 'departmentName', 'label']),
      status: getStatus(row),
    })),
    ({ status }) => status === 'new' || status === 'existing',
  );
  const newRows = rows.filter((row) => row.status === 'new');
  const newDepartmentNames = listNewDepartmentNames(newRows, existing.departments);
  return { rows, newRows, errorRows, newDepartmentNames };
}
