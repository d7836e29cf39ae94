import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  formatRegistrationSettings,
  parseRegistrationSettings,
} from '../functions/src/accounts/registrationSettings';
import { buildCodebase } from './lib/bundleFunctions';
import { FUNCTIONS_BUILD_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';

runScript(async () => {
  await buildCodebase('functions/src/index.ts', FUNCTIONS_BUILD_DIRECTORY);
  await writeFile(
    path.join(FUNCTIONS_BUILD_DIRECTORY, '.env'),
    formatRegistrationSettings(parseRegistrationSettings(process.env)),
  );
});
