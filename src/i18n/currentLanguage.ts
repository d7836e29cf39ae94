// Apart from `language.ts`, so that the site's entry can send a call without downloading i18next.
import { isLanguage, type Language } from '../../domain/languages';

let currentLanguage: Language = 'en';

export function recordCurrentLanguage(language: string): void {
  currentLanguage = isLanguage(language) ? language : 'en';
}

export function getCurrentLanguage(): Language {
  return currentLanguage;
}
