import {
  DEPARTMENT_HEADINGS,
  getCell,
  hasExtraCells,
  type ColumnMapping,
  type Table,
  type TableField,
} from '../tables/columns';
import { createNameFields, readPersonName, type NameColumn } from '../tables/nameColumns';

export type StaffColumn = NameColumn | 'role' | 'department' | 'login';

const ROLE_HEADINGS = [
  ...['role', 'job title', 'position', 'job', 'designation', 'profession', 'rolle', 'funktion'],
  ...['rol', 'cargo', 'fonction', 'ruolo', 'função', 'görev', 'должность', 'посада', '职务'],
];
const LOGIN_HEADINGS = ['login', 'username', 'user name', 'user id', 'benutzername', 'логин'];

export interface StaffRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  displayName: string;
  /** Empty if a login is to be suggested. */
  login: string;
  roleText: string;
  departmentText: string;
  hasExtraCells: boolean;
  /** All cells, including those of unused columns, which can tell two namesakes apart. */
  cells: string[];
}

export function createStaffFields(labels: Record<StaffColumn, string>): TableField<StaffColumn>[] {
  return [
    ...createNameFields(labels),
    { name: 'role', label: labels.role, headings: ROLE_HEADINGS },
    { name: 'department', label: labels.department, headings: DEPARTMENT_HEADINGS },
    { name: 'login', label: labels.login, headings: LOGIN_HEADINGS },
  ];
}

/** Pasted cells without a header are "name, role, department", or the first of these. */
export function getHeaderlessStaffMapping(columnCount: number): ColumnMapping<StaffColumn> {
  if (columnCount === 1) return { name: 0 };
  return columnCount === 2 ? { name: 0, role: 1 } : { name: 0, role: 1, department: 2 };
}

export function readStaffRows(table: Table, mapping: ColumnMapping<StaffColumn>): StaffRow[] {
  return table.rows.map((row) => ({
    ...row,
    displayName: readPersonName(row, mapping),
    login: getCell(row, mapping.login),
    roleText: getCell(row, mapping.role),
    departmentText: getCell(row, mapping.department),
    hasExtraCells: hasExtraCells(row, table, mapping),
  }));
}
