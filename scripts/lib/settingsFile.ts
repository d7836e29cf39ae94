import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** Adds the values of .env, if it exists, to `process.env`. A variable that is already set wins. */
export function loadSettingsFile(): void {
  const settingsPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
}
