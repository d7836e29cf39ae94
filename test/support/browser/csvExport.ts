import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

/** Presses Export CSV and resolves to the file's rows, without the first. */
export async function downloadCsvRows(page: Page, t: TFunction, timeout?: number) {
  const download = page.waitForEvent('download', { timeout });
  await page.getByRole('button', { name: t('activityLog.export') }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data.slice(1);
}
