import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chunk } from 'es-toolkit';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { LogEntry } from '../../../domain/model/logEntry';
import { buildLogEntry } from '../documents';
import type { TestHospital } from '../TestHospital';

export const LOG_PATH = '/admin/log';

export async function addLogEntries(hospital: TestHospital, entries: Partial<LogEntry>[]) {
  const { logEntries } = hospital.collections;
  const defaults = { hospitalId: hospital.id, departmentId: hospital.department.id };
  for (const batchEntries of chunk(entries, 500)) {
    const batch = logEntries.firestore.batch();
    for (const overrides of batchEntries) {
      const reference = logEntries.doc();
      batch.set(reference, buildLogEntry({ ...defaults, id: reference.id, ...overrides }));
    }
    await batch.commit();
  }
}

/** Exports the log and resolves to the file's rows, without the heading. */
export async function downloadLogRows(page: Page, t: TFunction, timeout?: number) {
  const download = page.waitForEvent('download', { timeout });
  await page.getByRole('button', { name: t('activityLog.export') }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<string[]>(text, { skipEmptyLines: true }).data.slice(1);
}
