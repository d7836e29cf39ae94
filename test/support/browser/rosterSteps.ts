import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { chooseTableFile } from './imports';

/** Starts on Import roster. */
export function chooseRosterFile(page: Page, t: TFunction, rows: string[][]): Promise<void> {
  const buffer = Buffer.from(rows.map((cells) => cells.join(',')).join('\n'));
  return chooseTableFile(page, t, { name: 'Roster.csv', buffer });
}

/** Answers that D is a day shift, N a night shift, and AL no shift. */
export async function answerRosterCodes(page: Page): Promise<void> {
  const answers = { D: '07:00–19:00', N: '19:00–07:00', AL: 'noShift' };
  for (const [code, value] of Object.entries(answers)) {
    await page.getByRole('combobox', { name: code, exact: true }).selectOption(value);
  }
}
