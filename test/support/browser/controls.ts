import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Of several buttons with this name, presses the last, which is the one in an open dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
