import type { Translator } from '../../domain/translator';
import { createInstalledTranslator } from '../../functions/src/translation/installedTranslator';
import { listInstalledModels } from '../../functions/src/translation/modelFiles';
import { FakeTranslator } from './FakeTranslator';

/** Returns the real engine when `modelsDirectory` holds models, and otherwise the fake. */
export function selectTranslator(modelsDirectory: string): {
  translator: Translator;
  description: string;
} {
  const modelNames = listInstalledModels(modelsDirectory);
  if (modelNames.length === 0) {
    return {
      translator: new FakeTranslator(),
      description:
        'FakeTranslator (a few phrases; "npm run translation:download" enables Bergamot)',
    };
  }
  return {
    translator: createInstalledTranslator(modelsDirectory),
    description: `Bergamot (${modelNames.join(', ')})`,
  };
}
