import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canHoldBedCounts, expandBedCounts } from '../../../domain/rooms/bedCounts';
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

/** Null until the user has answered. */
type Answers = Record<'shouldFillDown' | 'hasBedCounts' | 'shouldAddNotes', boolean | null>;
const NO_ANSWERS: Answers = { shouldFillDown: null, hasBedCounts: null, shouldAddNotes: null };

/** Holds the input of all three kinds, so that switching between them loses nothing. */
export function useRoomImport(kind: RoomSourceKind, initialDepartmentName: string) {
  const { t } = useTranslation();
  const { departments } = useStaffSession();
  const rooms = useRooms();
  const [range, setRange] = useState({ roomsText: '', bedsText: '' });
  const [chosenDepartmentName, setDepartmentName] = useState<string | null>(null);
  const [tableAnswers, setTableAnswers] = useState<{ table: Table | null; answers: Answers }>();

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
  const answers = tableAnswers?.table === table ? tableAnswers.answers : NO_ANSWERS;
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
    const asksForBedCounts = canHoldBedCounts(table, mapping);
    const bedTable =
      asksForBedCounts && answers.hasBedCounts ? expandBedCounts(table, mapping) : table;
    const hasTooManyRows = bedTable.rows.length > MAX_IMPORT_ROW_COUNT;
    const isBedColumnUndecided = asksForBedCounts && answers.hasBedCounts === null;
    const rows =
      hasTooManyRows || isBedColumnUndecided
        ? []
        : readRoomRows(bedTable, mapping, answers.shouldFillDown);
    return {
      rows: answers.shouldAddNotes ? rows.map((row) => ({ ...row, isLikelyNote: false })) : rows,
      hasNotes: rows.some(({ isLikelyNote }) => isLikelyNote),
      hasTooManyRows,
      isBedColumnUndecided,
      canHoldBedCounts: asksForBedCounts,
      canFillDown: canFillDown(table, mapping),
      distinguishingColumn:
        mapping.prefix === undefined ? findDistinguishingColumn(table, mapping, rows) : undefined,
      departmentCandidates:
        mapping.department === undefined ? listUnusedColumns(table, mapping) : [],
    };
  }, [table, hasRoomColumn, mapping, answers]);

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
    answers,
    setAnswer: (name: keyof Answers, value: boolean) =>
      setTableAnswers({ table, answers: { ...answers, [name]: value } }),
    needsDepartment: kind === 'range' || (table !== null && mapping.department === undefined),
    isDepartmentUndecided,
    departmentName,
    setDepartmentName,
    preview,
  };
}

export type RoomImport = ReturnType<typeof useRoomImport>;
