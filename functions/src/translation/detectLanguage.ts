import { once } from 'es-toolkit';

import { isLanguage, LANGUAGES, type Language } from '../../../domain/languages';

// The package is ESM only, and its n-gram table would lengthen every function's cold start.
const loadDetector = once(async () => {
  const { eld } = await import('eld/small');
  eld.setLanguageSubset([...LANGUAGES]);
  return eld;
});

/**
 * Returns the language that `text` is written in. People do write in a language other than their
 * interface's, but detection is weak on short texts, so only a reliable result overrides it.
 */
export async function detectLanguage(text: string, interfaceLanguage: Language): Promise<Language> {
  const result = (await loadDetector()).detect(text);
  return result.isReliable() && isLanguage(result.language) ? result.language : interfaceLanguage;
}
