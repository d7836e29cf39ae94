import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { createWorkbook } from '../tables';
import { pressButton } from './controls';

export const BEDS_PER_WARD = 40;
export const STAFF_PER_WARD = 20;

const FIRST_NAMES = 'Aoife José Ben Maria Priya Tomasz Amara Chen Fatima Lukas'.split(' ');
const LAST_NAMES = 'Byrne Núñez Okoro Garcia Patel Nowak Diallo Wei Haddad Berger'.split(' ');

export interface TableFile {
  name: string;
  buffer: Buffer;
}

/** Distinct for each index. */
export function getPersonName(index: number): { firstName: string; lastName: string } {
  const lastNames = [...String(Math.floor(index / 10))].map((digit) => LAST_NAMES[Number(digit)]);
  const firstName = FIRST_NAMES[index % 10] ?? '';
  return { firstName, lastName: lastNames.join('-') };
}

/** Wards "Ward 1" and up, with two beds in each room and the ward's cells merged. */
export async function createBedWorkbook(bedCount: number): Promise<TableFile> {
  const rows = range(bedCount).map((index) => {
    const ward = {
      value: `Ward ${index / BEDS_PER_WARD + 1}`,
      rowSpan: Math.min(BEDS_PER_WARD, bedCount - index),
    };
    return [
      index % BEDS_PER_WARD === 0 ? ward : null,
      101 + Math.floor(index / 2),
      'AB'.charAt(index % 2),
    ];
  });
  const buffer = await createWorkbook({
    Notes: [['Kept by the bed manager']],
    Beds: [['Bed list'], ['Nurse unit', 'Room no.', 'Bed'], ...rows],
  });
  return { name: 'Bed list.xlsx', buffer };
}

/** Person `index` has `getPersonName(index)`. Each ward has a head nurse, then people with `role`. */
export function createStaffCsv(staffCount: number, role: string): TableFile {
  const lines = range(staffCount).map((index) => {
    const { firstName, lastName } = getPersonName(index);
    const ward = `Ward ${Math.floor(index / STAFF_PER_WARD) + 1}`;
    return [lastName, firstName, index % STAFF_PER_WARD === 0 ? 'Head nurse' : role, ward].join(
      ';',
    );
  });
  return {
    name: 'Staff.csv',
    buffer: Buffer.from(['Surname;First name;Job title;Ward', ...lines].join('\r\n')),
  };
}

export async function chooseTableFile(page: Page, t: TFunction, file: TableFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  const labels = [t('tableImport.chooseFile'), t('tableImport.chooseOtherFile')];
  await pressButton(page, new RegExp(`^(${labels.join('|')})$`));
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function selectOption(page: Page, fieldLabel: string, label: string): Promise<void> {
  await page.getByRole('combobox', { name: fieldLabel, exact: true }).selectOption({ label });
}
