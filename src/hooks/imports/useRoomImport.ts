import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createImportPreview } from '../../../domain/rooms/importPreview';
import { MAX_IMPORT_ROW_COUNT, normalizeLabel } from '../../../domain/rooms/labels';
import { parseRoomRange } from '../../../domain/rooms/roomRange';
import {
  canFillDown,
  createRoomFields,
  findDistinguishingColumn,
  getHeaderlessRoomMapping,
  readRoomRows,
} from '../../../domain/rooms/roomTable';
import { listUnusedColumns, type Table } from '../../../domain/tables/columns';
import { useRooms } from '../admin/useAdminData';
import { useStaffSession } from '../useSession';
import { useTableImport, type TableSourceKind } from './useTableImport';

export type RoomSourceKind = 'range' | TableSourceKind;

/** Holds the input of all three kinds, so that switching between them loses nothing. */
export function useRoomImport(kind: RoomSourceKind, initialDepartmentName: string) {
  const { t } = useTranslation();
  const { departments } = useStaffSession();
  const rooms = useRooms();
  const [range, setRange] = useState({ roomsText: '', bedsText: '' });
  const [chosenDepartmentName, setDepartmentName] = useState<string | null>(null);
  const [fillDownAnswer, setFillDownAnswer] = useState<{ table: Table; value: boolean }>();

  const labels = useMemo(
    () => ({
      department: t('common.department'),
      room: t('roomImport.columns.room'),
      bed: t('roomImport.columns.bed'),
      prefix: t('roomImport.columns.prefix'),
    }),
    [t],
  );
  const fields = useMemo(() => createRoomFields(labels), [labels]);
  const tableImport = useTableImport({
    kind: kind === 'range' ? 'file' : kind,
    fields,
    maxRowCount: MAX_IMPORT_ROW_COUNT,
    getHeaderlessMapping: getHeaderlessRoomMapping,
  });
  const { mapping } = tableImport;
  const table = kind === 'range' ? null : tableImport.table;
  const shouldFillDown = fillDownAnswer?.table === table ? fillDownAnswer.value : null;
  const hasRoomColumn = (mapping.room ?? mapping.bed) !== undefined;

  const rangeSource = useMemo(
    () =>
      kind === 'range' && range.roomsText.trim()
        ? parseRoomRange(range.roomsText, range.bedsText)
        : null,
    [kind, range],
  );
  const tableReading = useMemo(() => {
    if (table === null || !hasRoomColumn) return null;
    const rows = readRoomRows(table, mapping, shouldFillDown);
    return {
      rows,
      canFillDown: canFillDown(table, mapping),
      distinguishingColumn:
        mapping.prefix === undefined ? findDistinguishingColumn(table, mapping, rows) : undefined,
      departmentCandidates:
        mapping.department === undefined ? listUnusedColumns(table, mapping) : [],
    };
  }, [table, hasRoomColumn, mapping, shouldFillDown]);

  // A column that could be the department is not ignored until a department is chosen for all rows.
  const isDepartmentUndecided =
    chosenDepartmentName === null && Boolean(tableReading?.departmentCandidates.length);
  const departmentName =
    chosenDepartmentName ?? (isDepartmentUndecided ? '' : initialDepartmentName);

  const rows = rangeSource?.error === null ? rangeSource.rows : tableReading?.rows;
  const preview = useMemo(
    () =>
      rows &&
      rooms.data &&
      createImportPreview(rows, normalizeLabel(departmentName), { departments, rooms: rooms.data }),
    [rows, departmentName, departments, rooms.data],
  );

  return {
    kind,
    labels,
    rooms,
    range,
    setRange,
    rangeError: rangeSource?.error ?? null,
    tableImport,
    table,
    tableReading,
    shouldFillDown,
    answerFillDown: (value: boolean) => table && setFillDownAnswer({ table, value }),
    needsDepartment: kind === 'range' || (table !== null && mapping.department === undefined),
    isDepartmentUndecided,
    departmentName,
    setDepartmentName,
    preview,
  };
}

export type RoomImport = ReturnType<typeof useRoomImport>;
