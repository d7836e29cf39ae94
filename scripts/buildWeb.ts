import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getConfig } from 'expo/config';
import { readSettings } from '../src/services/settings';
import { buildAppLinkFiles } from './lib/appLinks';
import { exportWeb } from './lib/exportWeb';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';
import { loadSettingsFile } from './lib/settingsFile';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

async function writeAppLinkFiles(): Promise<void> {
  const files = buildAppLinkFiles(getConfig(ROOT_DIRECTORY, { skipPlugins: true }).exp, {
    appleTeamId: process.env.APPLE_TEAM_ID,
    androidCertificateSha256: process.env.ANDROID_CERTIFICATE_SHA256,
  });
  const directory = path.join(OUTPUT_DIRECTORY, '.well-known');
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), JSON.stringify(content));
  }
}

runScript(async () => {
  loadSettingsFile();
  // Throws for a missing setting now, instead of in a patient's browser.
  readSettings();
  await exportWeb(OUTPUT_DIRECTORY);
  await writeAppLinkFiles();
});
