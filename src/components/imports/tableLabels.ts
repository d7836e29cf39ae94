import type { TFunction } from 'i18next';
import type { Table } from '../../../domain/tables/columns';
import type { TableError } from '../../../domain/tables/sheet';

export function getColumnLabel(t: TFunction, { headings }: Table, columnIndex: number): string {
  return headings[columnIndex] || t('tableImport.column', { number: columnIndex + 1 });
}

export function describeTableError(t: TFunction, { code, value }: TableError): string {
  return t(`tableImport.errors.${code}`, { value });
}
