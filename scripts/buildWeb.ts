import path from 'node:path';
import { readSettings } from '../src/services/settings';
import { exportWeb } from './lib/exportWeb';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';
import { loadSettingsFile } from './lib/settingsFile';

runScript(async () => {
  loadSettingsFile();
  // Throws for a missing setting now, instead of in a patient's browser.
  readSettings();
  await exportWeb(path.join(ROOT_DIRECTORY, 'dist'));
});
