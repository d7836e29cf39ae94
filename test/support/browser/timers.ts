import type { Page } from '@playwright/test';

/** From now on, the page starts no timer of `minDelayMs` or more. This prolongs a loading state. */
export async function disableLongTimers(page: Page, minDelayMs: number): Promise<void> {
  await page.evaluate((delayMs) => {
    const startTimer = window.setTimeout.bind(window);
    const startShortTimer = (handler: TimerHandler, timeoutMs = 0) =>
      timeoutMs >= delayMs ? 0 : startTimer(handler, timeoutMs);
    Object.assign(window, { setTimeout: startShortTimer });
  }, minDelayMs);
}
