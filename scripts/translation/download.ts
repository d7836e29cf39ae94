import { parseArgs } from 'node:util';

import { LANGUAGES } from '../../domain/languages';
import { MODELS_DIRECTORY } from '../lib/paths';
import { runScript } from '../lib/runScript';
import { downloadModels } from './modelDownloader';
import { parseLanguages } from './parseLanguages';

const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      languages: {
        type: 'string',
        default: process.env.WARDLIGHT_TRANSLATION_LANGUAGES ?? LANGUAGES.join(','),
      },
      models: { type: 'string', default: MODELS_DIRECTORY },
      registry: { type: 'string', default: MOZILLA_REGISTRY_URL },
    },
  });
  await downloadModels({
    registryUrl: values.registry,
    modelsDirectory: values.models,
    languages: parseLanguages(values.languages),
    onProgress: (modelName, status) => console.log(`${modelName}: ${status}`),
  });
});
