import { defineConfig } from '@playwright/test';
import { z } from 'zod';
import { LANGUAGES } from './domain/languages';
import { findChromiumPath } from './scripts/lib/prerequisites';
import type { AppOptions } from './test/support/browser/fixtures';

const SCREENSHOT_LANGUAGES = z
  .array(z.enum(LANGUAGES))
  .parse((process.env.SCREENSHOT_LANGUAGES ?? 'en,de,ar').split(','));

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context would render the address bar's popups, which takes a second of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Playwright's own list. Chromium reads only the last --disable-features, so it is repeated here.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig<AppOptions>({
  globalSetup: './test/support/browser/globalSetup.ts',
  // The tests share one emulator project, which is cleared before each test.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: [['list'], ['./bench/support/FigureReporter.ts']],
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        // The gateway's certificate is self-signed.
        '--ignore-certificate-errors',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    // The load runs first, because the emulator stays slower after it has held many documents.
    { name: 'bench-load', testDir: 'bench', testMatch: 'load.bench.ts', timeout: 900_000 },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      testIgnore: 'load.bench.ts',
      timeout: 900_000,
    },
    ...SCREENSHOT_LANGUAGES.map((language) => ({
      name: `screenshots-${language}`,
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: { language },
    })),
  ],
});
