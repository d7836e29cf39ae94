import { foldText } from '../text';
import { getCell, type ColumnMapping, type TableField } from './columns';
import type { TableRow } from './sheet';

export type NameColumn = 'name' | 'firstName' | 'lastName';

const NAME_HEADINGS = [
  ...['name', 'full name', 'display name', 'staff name', 'employee name', 'nurse name'],
  ...['staff member', 'nombre', 'nom', 'nome', 'ad soyad', 'фио', 'піб', 'الاسم', 'नाम', '姓名'],
];
const FIRST_NAME_HEADINGS = [
  'first name',
  'firstname',
  'given name',
  'forename',
  'vorname',
  'prénom',
];
const LAST_NAME_HEADINGS = [
  ...['last name', 'lastname', 'surname', 'family name', 'nachname', 'apellido', 'cognome'],
  ...['sobrenome', 'soyad', 'фамилия', 'прізвище'],
];
const HAN_TEXT = /^[\u4E00-\u9FFF]+$/;

export function createNameFields(labels: Record<NameColumn, string>): TableField<NameColumn>[] {
  return [
    { name: 'name', label: labels.name, headings: NAME_HEADINGS },
    { name: 'firstName', label: labels.firstName, headings: FIRST_NAME_HEADINGS },
    { name: 'lastName', label: labels.lastName, headings: LAST_NAME_HEADINGS },
  ];
}

export function hasNameColumn({ name, firstName, lastName }: ColumnMapping<NameColumn>): boolean {
  return (name ?? firstName ?? lastName) !== undefined;
}

function listNameWords(name: string): string[] {
  return foldText(name)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** Equal for "José Núñez" and "NUNEZ, Jose". */
export function getPersonNameKey(name: string): string {
  return listNameWords(name).sort().join(' ');
}

/** Beside only one of the other two columns, "Name" can hold the other part: "Name, Vorname". */
export function readPersonName(row: TableRow, mapping: ColumnMapping<NameColumn>): string {
  const name = getCell(row, mapping.name);
  const firstName = getCell(row, mapping.firstName);
  const lastName = getCell(row, mapping.lastName);
  const nameWords = listNameWords(name);
  const isFullName = listNameWords(`${firstName} ${lastName}`).every((word) =>
    nameWords.includes(word),
  );
  if (isFullName) return name;

  const [givenName, familyName] = [firstName || name, lastName || name];
  if (HAN_TEXT.test(givenName + familyName)) return familyName + givenName;
  return `${givenName} ${familyName}`.trim();
}
