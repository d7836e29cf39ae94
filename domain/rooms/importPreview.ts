import { uniqBy } from 'es-toolkit';
import { MAX_NAME_LENGTH, MAX_ROOM_LABEL_LENGTH } from '../limits';
import type { Department, Room } from '../model/hospital';
import { getLabelKey, hasInvalidCharacters } from './labels';
import type { RoomRow } from './roomTable';

export type RowError =
  | 'extraCells'
  | 'missingDepartment'
  | 'missingRoom'
  | 'departmentTooLong'
  | 'roomTooLong'
  | 'unreadable';

export interface ImportRow {
  departmentName: string;
  label: string;
}

export interface PreviewRow extends ImportRow {
  rowNumber: number;
  status: 'new' | 'existing' | 'repeated' | RowError;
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

function findRowError({ departmentName, label }: ImportRow): RowError | null {
  if (departmentName === '') return 'missingDepartment';
  if (label === '') return 'missingRoom';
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
  const seenKeys = new Set<string>();
  const rows: PreviewRow[] = [];
  const errorRows: PreviewRow[] = [];

  for (const { rowNumber, departmentName, label, hasExtraCells } of sourceRows) {
    const row = { rowNumber, departmentName: departmentName ?? defaultDepartmentName, label };
    const error = hasExtraCells ? 'extraCells' : findRowError(row);
    const key = getRowKey(row);
    if (error !== null) {
      errorRows.push({ ...row, status: error });
    } else if (existingKeys.has(key)) {
      rows.push({ ...row, status: 'existing' });
    } else {
      rows.push({ ...row, status: seenKeys.has(key) ? 'repeated' : 'new' });
      seenKeys.add(key);
    }
  }

  const newRows = rows.filter((row) => row.status === 'new');
  const newDepartmentNames = listNewDepartmentNames(newRows, existing.departments);
  return { rows, newRows, errorRows, newDepartmentNames };
}
