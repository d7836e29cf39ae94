import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { fillField, pressButton } from './controls';
import { decodePrintedQrCodes } from './printing';

/** Starts on Departments & rooms, and ends on the new department's screen. */
export async function addDepartment(page: Page, t: TFunction, name: string): Promise<void> {
  await pressButton(page, t('departments.add'));
  await fillField(page, t('departments.name'), name);
  await pressButton(page, t('common.add'));
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Starts and ends on a department's screen. */
export async function addRoom(page: Page, t: TFunction, label: string): Promise<void> {
  await pressButton(page, t('rooms.add'));
  await fillField(page, t('rooms.label'), label);
  await pressButton(page, t('common.add'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts on a department's screen, and returns the URL in the printed QR code. */
export async function printRoomSheet(page: Page, t: TFunction, label: string): Promise<string> {
  await page.getByRole('button', { name: label }).click();
  await pressButton(page, t('qrSheets.printOne'));
  await pressButton(page, t('qrSheets.print', { count: 1 }));
  const urls = await decodePrintedQrCodes(page);
  expect(urls).toHaveLength(1);
  return urls.join();
}
