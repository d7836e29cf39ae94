import { existsSync } from 'node:fs';
import { bundleFunctions } from '../../../scripts/lib/bundleFunctions';
import { getFunctionsDirectory, startEmulators } from '../../../scripts/lib/emulators';
import { exportWeb } from '../../../scripts/lib/exportWeb';
import { startWorkers } from './callables';
import { SITE_DIRECTORY, SITE_SETTINGS } from './site';

async function exportSite(): Promise<void> {
  if (process.env.SKIP_EXPORT && existsSync(SITE_DIRECTORY)) return;
  await exportWeb(SITE_DIRECTORY, SITE_SETTINGS);
}

export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  await bundleFunctions('test/support/browser/functionsEntry.ts', getFunctionsDirectory('browser'));
  const [emulators] = await Promise.all([
    startEmulators({ profile: 'browser', hasFunctions: true }),
    exportSite(),
  ]);
  await startWorkers(2);
  console.log(`Emulator log: ${emulators.logPath}`);
  return emulators.stop;
}
