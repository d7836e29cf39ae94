import path from 'node:path';
import { parseArgs } from 'node:util';

import { MODELS_DIRECTORY } from '../lib/paths';
import { runScript } from '../lib/runScript';
import { downloadModels } from './modelDownloader';
import { parseLanguages, readTranslationLanguages } from './parseLanguages';

const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      languages: { type: 'string' },
      update: { type: 'boolean', default: false },
      models: { type: 'string', default: MODELS_DIRECTORY },
      registry: { type: 'string', default: MOZILLA_REGISTRY_URL },
    },
  });
  await downloadModels({
    registryUrl: values.registry,
    modelsDirectory: values.models,
    lockPath: `${path.resolve(values.models)}.lock.json`,
    shouldUpdate: values.update,
    languages: values.languages ? parseLanguages(values.languages) : readTranslationLanguages(),
    onProgress: (modelName, status) => console.log(`${modelName}: ${status}`),
  });
});
