import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { decodePrintedQrCodes } from './printing';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Starts on Departments & rooms, and ends on the new department's screen. */
export async function addDepartment(page: Page, t: TFunction, name: string): Promise<void> {
  await getButton(page, t('departments.add')).click();
  await page.getByRole('textbox', { name: t('departments.name') }).fill(name);
  await getButton(page, t('common.add')).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Starts and ends on a department's screen. */
export async function addRoom(page: Page, t: TFunction, label: string): Promise<void> {
  await getButton(page, t('rooms.add')).click();
  await page.getByRole('textbox', { name: t('rooms.label') }).fill(label);
  await getButton(page, t('common.add')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts on a department's screen, and returns the URL in the printed QR code. */
export async function printRoomSheet(page: Page, t: TFunction, label: string): Promise<string> {
  await page.getByRole('button', { name: label }).click();
  await getButton(page, t('qrSheets.printOne')).click();
  await getButton(page, t('qrSheets.print', { count: 1 })).click();
  const urls = await decodePrintedQrCodes(page);
  expect(urls).toHaveLength(1);
  return urls.join();
}
