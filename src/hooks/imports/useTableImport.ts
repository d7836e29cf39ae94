import { omitBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import {
  createTable,
  findHeaderIndex,
  findWidestRowIndex,
  guessColumns,
  guessSheet,
  type ColumnMapping,
  type Table,
  type TableField,
} from '../../../domain/tables/columns';
import { readPastedTable } from '../../../domain/tables/readTable';
import type { TableError } from '../../../domain/tables/sheet';
import { pickTableFile, type TableFile } from '../../services/imports/pickTableFile';

export const TABLE_SOURCE_KINDS = ['file', 'paste'] as const;
export type TableSourceKind = (typeof TABLE_SOURCE_KINDS)[number];

interface TableImportOptions<Name extends string> {
  kind: TableSourceKind;
  /** Must keep its identity between renders. */
  fields: TableField<Name>[];
  maxRowCount: number;
  /** The columns of pasted cells without a header. Must keep its identity between renders. */
  getHeaderlessMapping?: (columnCount: number) => ColumnMapping<Name>;
}

/** What the user chose in place of a guess. */
interface Overrides<Name extends string> {
  sheetName?: string;
  headerIndex?: number | null;
  mapping?: ColumnMapping<Name>;
}

function findTableError({ rows }: Table, maxRowCount: number): TableError | null {
  if (rows.length === 0) return { code: 'noRows' };
  return rows.length > maxRowCount ? { code: 'tooManyRows', value: maxRowCount } : null;
}

/** Holds both a file and pasted cells, so that switching `kind` loses neither. */
export function useTableImport<Name extends string>({
  kind,
  fields,
  maxRowCount,
  getHeaderlessMapping,
}: TableImportOptions<Name>) {
  const [file, setFile] = useState<TableFile | null>(null);
  const [pastedText, setPastedText] = useState('');
  const [overridesByKind, setOverridesByKind] = useState<Record<TableSourceKind, Overrides<Name>>>({
    file: {},
    paste: {},
  });
  const overrides = overridesByKind[kind];

  const pastedSource = useMemo(
    () => (pastedText.trim() === '' ? null : readPastedTable(pastedText, fields)),
    [pastedText, fields],
  );
  const source = kind === 'file' ? (file?.source ?? null) : pastedSource;

  const layout = useMemo(() => {
    const sheets = source?.error === null ? source.sheets : [];
    const sheet =
      sheets.find(({ name }) => name === overrides.sheetName) ?? guessSheet(sheets, fields);
    if (sheet === undefined) return null;
    const guessedIndex =
      findHeaderIndex(sheet.rows, fields) ??
      (kind === 'file' ? findWidestRowIndex(sheet.rows) : null);
    const headerIndex = overrides.headerIndex === undefined ? guessedIndex : overrides.headerIndex;
    return { sheets, sheet, headerIndex, table: createTable(sheet.rows, headerIndex) };
  }, [source, kind, fields, overrides.sheetName, overrides.headerIndex]);

  const mapping = useMemo((): ColumnMapping<Name> => {
    if (overrides.mapping) return overrides.mapping;
    if (layout === null) return {};
    const { headings } = layout.table;
    if (layout.headerIndex !== null) return guessColumns(headings, fields);
    return getHeaderlessMapping?.(headings.length) ?? {};
  }, [layout, fields, getHeaderlessMapping, overrides.mapping]);

  const error = source?.error ?? (layout && findTableError(layout.table, maxRowCount));

  function setOverrides(nextOverrides: Overrides<Name>) {
    setOverridesByKind((current) => ({ ...current, [kind]: nextOverrides }));
  }

  async function chooseFile() {
    const pickedFile = await pickTableFile();
    if (pickedFile === null) return;
    setFile(pickedFile);
    setOverrides({});
  }

  function changePastedText(text: string) {
    setPastedText(text);
    // Correcting a cell keeps the chosen columns; another first line is another table.
    if (text.split('\n', 1)[0] !== pastedText.split('\n', 1)[0]) setOverrides({});
  }

  /** Takes the column from any other field that has it. */
  function setColumn(name: Name, columnIndex: number | undefined) {
    const otherColumns = omitBy(mapping, (index) => index === columnIndex);
    setOverrides({ ...overrides, mapping: { ...otherColumns, [name]: columnIndex } });
  }

  return {
    kind,
    fields,
    fileName: file?.name ?? null,
    pastedText,
    layout,
    /** Null without a source, and while `error` is set. */
    table: error ? null : (layout?.table ?? null),
    mapping,
    error,
    chooseFile,
    changePastedText,
    selectSheet: (sheetName: string) => setOverrides({ sheetName }),
    selectHeader: (headerIndex: number | null) =>
      setOverrides({ sheetName: overrides.sheetName, headerIndex }),
    setColumn,
  };
}

export type TableImport<Name extends string> = ReturnType<typeof useTableImport<Name>>;
