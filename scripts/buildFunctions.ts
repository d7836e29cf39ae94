import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions, PRODUCTION_FUNCTIONS_ENTRY } from './lib/bundleFunctions';
import { MODELS_DIRECTORY, ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/runScript';
import { loadSettingsFile } from './lib/settingsFile';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions', 'dist');

runScript(async () => {
  loadSettingsFile();
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await bundleFunctions(
    PRODUCTION_FUNCTIONS_ENTRY,
    OUTPUT_DIRECTORY,
    process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  );
  if (existsSync(MODELS_DIRECTORY)) {
    await cp(MODELS_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'models'), { recursive: true });
  } else {
    console.warn('No translation models are included. Run "npm run translation:download" first.');
  }
  console.log('Built functions/dist');
});
