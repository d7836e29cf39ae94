import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES, type Language } from '../../domain/languages';
import type { Translator } from '../../domain/translator';
import { BergamotTranslator } from '../../functions/src/translation/BergamotTranslator';
import { getModelRoute, listInstalledModels } from '../../functions/src/translation/modelFiles';
import { MODELS_DIRECTORY } from '../lib/paths';
import { runScript } from '../lib/runScript';
import { parseLanguages } from './parseLanguages';
import { startSourceWorker } from './sourceWorker';

/** Sentences by language. Other keys, such as a description, are ignored. */
const sentenceFileSchema = z.record(z.string(), z.unknown());
const sentencesSchema = z.array(z.string()).default([]);

async function printTranslations(
  translator: Translator,
  sentences: string[],
  from: Language,
  to: Language,
) {
  console.log(`\n${from} -> ${to}`);
  for (const sentence of sentences) {
    const output = await translator
      .translate(sentence, from, to)
      .catch((error: unknown) => `NOT TRANSLATED (${String(error)})`);
    console.log(`  ${sentence}\n    = ${output}`);
  }
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      sentences: { type: 'string', default: path.join(__dirname, 'wardSentences.json') },
      to: { type: 'string', default: LANGUAGES.join(',') },
      models: { type: 'string', default: MODELS_DIRECTORY },
    },
  });
  const installedModels = listInstalledModels(values.models);
  if (installedModels.length === 0) {
    throw new Error(`No models in ${values.models}. Run "npm run translation:download" first.`);
  }
  const targetLanguages = parseLanguages(values.to);
  const file = sentenceFileSchema.parse(JSON.parse(await readFile(values.sentences, 'utf8')));

  const translator = new BergamotTranslator({
    modelsDirectory: values.models,
    startWorker: startSourceWorker,
  });
  try {
    for (const from of LANGUAGES) {
      const sentences = sentencesSchema.parse(file[from]);
      if (sentences.length === 0) continue;
      for (const to of targetLanguages.filter((language) => language !== from)) {
        if (getModelRoute(from, to).every((name) => installedModels.includes(name))) {
          await printTranslations(translator, sentences, from, to);
        } else {
          console.log(`\n${from} -> ${to}: no model installed`);
        }
      }
    }
  } finally {
    await translator.stopWorker();
  }
});
