import { eld } from 'eld/small';

import { isLanguage, LANGUAGES, type Language } from '../../../domain/languages';

eld.setLanguageSubset([...LANGUAGES]);

/**
 * Returns the language that `text` is written in. People do write in a language other than their
 * interface's, but detection is weak on short texts, so only a reliable result overrides it.
 */
export function detectLanguage(text: string, interfaceLanguage: Language): Language {
  const result = eld.detect(text);
  return result.isReliable() && isLanguage(result.language) ? result.language : interfaceLanguage;
}
