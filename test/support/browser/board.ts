import type { Locator, Page } from '@playwright/test';

export function getBoardCards(page: Page): Locator {
  return page.getByTestId('board-call');
}

/** All keys and values as one text. The board stores its last calls there. */
export function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}
