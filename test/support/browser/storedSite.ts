import { expect, type Page } from '@playwright/test';

/** The service worker stores the page's files a moment after they have loaded. */
export async function waitForStoredSite(page: Page): Promise<void> {
  const isStored = async () => {
    const urls = performance.getEntriesByType('resource').map(({ name }) => name);
    const siteUrls = urls.filter((url) => /\/(_expo|assets)\//.test(url));
    const responses = await Promise.all(['/', ...siteUrls].map((url) => caches.match(url)));
    return urls.some((url) => url.includes('deferredScreens')) && responses.every(Boolean);
  };
  await expect.poll(() => page.evaluate(isStored)).toBe(true);
}
