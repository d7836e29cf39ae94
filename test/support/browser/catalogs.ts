import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance, type ResourceKey, type TFunction } from 'i18next';
import type { Language } from '../../../domain/languages';
import { ROOT_DIRECTORY } from '../../../scripts/lib/paths';
import englishCatalog from '../../../src/i18n/locales/en.json';

function readCatalog(language: Language): ResourceKey {
  const catalogPath = path.join(ROOT_DIRECTORY, 'src', 'i18n', 'locales', `${language}.json`);
  return JSON.parse(readFileSync(catalogPath, 'utf8')) as ResourceKey;
}

/** Gives the text that the app shows in `language`, for selectors that work in any language. */
export function createTranslateFunction(language: Language): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: englishCatalog },
      [language]: { translation: readCatalog(language) },
    },
    interpolation: { escapeValue: false },
  });
}
