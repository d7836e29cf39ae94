import { parseArgs } from 'node:util';

import { LANGUAGES } from '../../domain/languages';
import { DEFAULT_MODELS_DIRECTORY, parseLanguages, reportFailure } from './commandOptions';
import { downloadModels } from './modelDownloader';

const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

async function runDownload() {
  const { values } = parseArgs({
    options: {
      languages: {
        type: 'string',
        default: process.env.WARDLIGHT_TRANSLATION_LANGUAGES ?? LANGUAGES.join(','),
      },
      models: { type: 'string', default: DEFAULT_MODELS_DIRECTORY },
      registry: { type: 'string', default: MOZILLA_REGISTRY_URL },
    },
  });
  await downloadModels({
    registryUrl: values.registry,
    modelsDirectory: values.models,
    languages: parseLanguages(values.languages),
    onProgress: (modelName, status) => console.log(`${modelName}: ${status}`),
  });
}

runDownload().catch(reportFailure);
