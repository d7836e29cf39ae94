import { expect, type Page } from '@playwright/test';
import { captureScreen } from './captureScreen';

/** Waits until `text` is visible, then captures the screen. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
