import { existsSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from '../../../scripts/lib/bundleFunctions';
import { startEmulators } from '../../../scripts/lib/emulators';
import { exportWeb } from '../../../scripts/lib/exportWeb';
import { CACHE_DIRECTORY } from '../../../scripts/lib/paths';
import { startWorkers } from './callables';
import { SITE_DIRECTORY, SITE_SETTINGS } from './site';

const FUNCTIONS_DIRECTORY = path.join(CACHE_DIRECTORY, 'emulators', 'browser', 'functions');

async function exportSite(): Promise<void> {
  if (process.env.SKIP_EXPORT && existsSync(SITE_DIRECTORY)) return;
  await exportWeb(SITE_DIRECTORY, SITE_SETTINGS);
}

export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  await bundleFunctions('test/support/browser/functionsEntry.ts', FUNCTIONS_DIRECTORY);
  const [emulators] = await Promise.all([
    startEmulators({ profile: 'browser', functionsDirectory: FUNCTIONS_DIRECTORY }),
    exportSite(),
  ]);
  await startWorkers(2);
  console.log(`Emulator log: ${emulators.logPath}`);
  return emulators.stop;
}
