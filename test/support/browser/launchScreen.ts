import type { Locator, Page } from '@playwright/test';
import type { LaunchTap } from '../../../src/launch/launchTap.web';

export const APP_SCRIPT_PATTERN = '**/index-*.js';
export const SCREENS_SCRIPT_PATTERN = '**/__common-*.js';

export function getLaunchButton(page: Page, tap: LaunchTap): Locator {
  return page.locator(`#launch [value="${tap}"]`);
}

/** Opens a room link with one script's download held back. Returns the function that releases it. */
export async function openLaunchScreen(
  page: Page,
  roomCode: string,
  scriptPattern = APP_SCRIPT_PATTERN,
): Promise<() => void> {
  let releaseApp = () => {};
  const appReleased = new Promise<void>((resolve) => (releaseApp = resolve));
  await page.route(scriptPattern, (route) => appReleased.then(() => route.continue()));
  await page.goto(`/r/${roomCode}`, { waitUntil: 'commit' });
  await getLaunchButton(page, 'emergency').waitFor();
  return releaseApp;
}
