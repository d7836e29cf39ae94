import { cp } from 'node:fs/promises';
import path from 'node:path';
import { partition } from 'es-toolkit';
import { isModelInstalled, listModelNames } from '../../functions/src/translation/modelFiles';
import { buildCodebase } from '../lib/bundleFunctions';
import { MODELS_DIRECTORY, TRANSLATION_BUILD_DIRECTORY } from '../lib/paths';
import { runScript } from '../lib/runScript';
import { readTranslationLanguages } from './parseLanguages';

runScript(async () => {
  await buildCodebase('functions/src/translationIndex.ts', TRANSLATION_BUILD_DIRECTORY);
  const [installedNames, missingNames] = partition(
    listModelNames(readTranslationLanguages()),
    (name) => isModelInstalled(MODELS_DIRECTORY, name),
  );
  for (const name of installedNames) {
    const outputDirectory = path.join(TRANSLATION_BUILD_DIRECTORY, 'models', name);
    await cp(path.join(MODELS_DIRECTORY, name), outputDirectory, { recursive: true });
  }
  if (missingNames.length > 0) {
    console.warn(`Not included: ${missingNames.join(', ')}. See "npm run translation:download".`);
  }
});
