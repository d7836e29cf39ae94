import type { Page } from '@playwright/test';
import { DEFAULT_TIMEOUT_MS } from '../../src/services/firebase/requestErrors';
import { captureWithText } from '../support/browser/captureWithText';
import { test } from '../support/browser/fixtures';
import { disableLongTimers } from '../support/browser/timers';

const LISTEN_PATTERN = '**/Listen/channel*';
const CALLS_QUERY = encodeURIComponent('"collectionId":"calls"');
const DENIED_QUERY = encodeURIComponent('"collectionId":"credentials"');

/** Sends each listener of calls to a collection that the rules deny. */
async function denyCallListeners(page: Page): Promise<void> {
  await page.route(LISTEN_PATTERN, (route) => {
    const postData = route.request().postData()?.replaceAll(CALLS_QUERY, DENIED_QUERY);
    return route.continue({ postData });
  });
}

async function stallCallListeners(page: Page): Promise<void> {
  await page.route(LISTEN_PATTERN, async (route) => {
    if (!route.request().postData()?.includes(CALLS_QUERY)) await route.continue();
  });
}

test('a session that cannot load', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }), { path: null });
  await page.route('**/firestoreClient-*.js', (route) => route.abort());
  await page.goto('/');
  await captureWithText(page, t('components.loadFailed.title'), 'session-unavailable');
});

test('an app whose screens are still downloading', async ({ openClient, t }) => {
  const { page } = await openClient({ path: null });
  await page.route('**/deferredScreens-*.js', () => {});
  await page.goto('/', { waitUntil: 'commit' });
  await captureWithText(page, t('common.loading'), 'app-loading');
});

for (const [name, path] of [
  ['calls', '/'],
  ['station', '/station'],
] as const) {
  test(`${name} while the calls load`, async ({ hospital, openMember, t }) => {
    const { page } = await openMember(await hospital.addStaff({ device: 'none' }), { path: null });
    await stallCallListeners(page);
    await page.goto(path);
    await page.getByRole('tab', { name: t('tabs.Profile') }).waitFor();
    await disableLongTimers(page, DEFAULT_TIMEOUT_MS);
    await captureWithText(page, t('common.loading'), `${name}-loading`);
  });

  test(`${name} when the calls are refused`, async ({ hospital, openMember, t }) => {
    const { page } = await openMember(await hospital.addStaff({ device: 'none' }), { path: null });
    await denyCallListeners(page);
    await page.goto(path);
    await captureWithText(page, t('common.retry'), `${name}-error`);
  });
}
