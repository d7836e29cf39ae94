import type { Browser, BrowserContext, Page } from '@playwright/test';
import type { Auth } from 'firebase-admin/auth';
import type { Language } from '../../../domain/languages';
import type { Caller } from '../../../functions/src/core/operations';
import { ClientNetwork } from './ClientNetwork';
import { createSignedInState } from './signIn';
import { SITE_ORIGIN, VIEWPORTS } from './site';
import { recordSounds } from './sounds';

export interface ClientOptions {
  /** Null leaves the page blank, for a test that navigates itself. */
  path?: string | null;
  size?: keyof typeof VIEWPORTS;
  /** The browser's language. */
  language?: Language;
  hasNotificationPermission?: boolean;
  /** Off by default, because `page.route` does not see what a service worker requests. */
  hasServiceWorker?: boolean;
  /** Starts signed in as this patient, staff member or shared post. */
  caller?: Caller;
  /** An exported site to serve in place of this checkout's. */
  siteDirectory?: string;
}

/** One person's browser, with its own storage and network. */
export interface Client {
  page: Page;
  context: BrowserContext;
  network: ClientNetwork;
  playedSounds: string[];
  /** Uncaught exceptions, any of which fails the test. */
  pageErrors: string[];
}

export async function createClient(
  browser: Browser,
  adminAuth: Auth,
  {
    size = 'phone',
    language,
    hasNotificationPermission = true,
    hasServiceWorker,
    caller,
    siteDirectory,
  }: ClientOptions,
): Promise<Client> {
  const network = new ClientNetwork();
  const context = await browser.newContext({
    baseURL: SITE_ORIGIN,
    proxy: { server: await network.start(siteDirectory) },
    viewport: VIEWPORTS[size],
    locale: language,
    timezoneId: 'Europe/London',
    permissions: hasNotificationPermission ? ['notifications'] : [],
    serviceWorkers: hasServiceWorker ? 'allow' : 'block',
    storageState: caller && (await createSignedInState(adminAuth, caller)),
  });
  context.on('close', () => network.close());
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack ?? ''));
  const playedSounds = await recordSounds(context);
  return { page: await context.newPage(), context, network, playedSounds, pageErrors };
}
