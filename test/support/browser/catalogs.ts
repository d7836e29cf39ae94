import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../../domain/languages';
import { readCatalog } from '../../../scripts/lib/catalogFiles';

/** Gives the text that the app shows in `language`, for selectors that work in any language. */
export function createTranslateFunction(language: Language): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: readCatalog('en') },
      [language]: { translation: readCatalog(language) },
    },
    interpolation: { escapeValue: false },
  });
}
