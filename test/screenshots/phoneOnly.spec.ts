import { existsSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../../scripts/lib/paths';
import { runCommand } from '../../scripts/lib/runCommand';
import type { PreviewName } from '../phonePreview/previews';
import { captureScreen } from '../support/browser/captureScreen';
import { test } from '../support/browser/fixtures';

const PROJECT_DIRECTORY = path.join(__dirname, '..', 'phonePreview');
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'phonePreview');

const ALERT_PREVIEW_NAMES: PreviewName[] = [
  'lock-screen-emergency',
  'lock-screen-busy',
  'readiness-volume',
  'readiness-background',
  'readiness-optional',
];

const INPUT_PREVIEW_NAMES: PreviewName[] = [
  'composer-idle',
  'composer-recording',
  'composer-locked',
  'composer-dictating',
  'composer-denied',
  'composer-time-limit',
  'reason-idle',
  'reason-recording',
  'reason-recorded',
  'scanner',
  'scanner-unknown-code',
  'scanner-denied',
];

test.beforeAll(async () => {
  if (process.env.SKIP_EXPORT && existsSync(OUTPUT_DIRECTORY)) return;
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: PROJECT_DIRECTORY,
  });
});

for (const [title, names] of Object.entries({
  'voice input and the scanner': INPUT_PREVIEW_NAMES,
  'the lock screen and the checks of a phone': ALERT_PREVIEW_NAMES,
})) {
  test(title, async ({ openClient, t }) => {
    const { page } = await openClient({ path: null });
    await page.route('**', (route) => {
      const request = route.request();
      const fileName = request.isNavigationRequest()
        ? 'index.html'
        : new URL(request.url()).pathname;
      return route.fulfill({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    });

    for (const name of names) {
      await page.goto(`/${name}`);
      await page
        .getByLabel(t('common.back'))
        .or(page.getByLabel(t('common.close')))
        .first()
        .waitFor();
      await captureScreen(page, `app-${name}`);
    }
  });
}
