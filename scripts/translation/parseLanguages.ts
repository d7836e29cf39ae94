import { isLanguage, LANGUAGES, type Language } from '../../domain/languages';
import { loadSettingsFile } from '../lib/settingsFile';

/** Parses a comma-separated list such as `es,de`. */
export function parseLanguages(list: string): Language[] {
  return list
    .trim()
    .split(/\s*,\s*/)
    .map((code) => {
      if (isLanguage(code)) return code;
      throw new Error(`Unknown language "${code}"; expected one of ${LANGUAGES.join(', ')}`);
    });
}

/** The languages whose models are deployed: the setting, which .env may hold, or else all. */
export function readTranslationLanguages(): Language[] {
  loadSettingsFile();
  const list = process.env.WARDLIGHT_TRANSLATION_LANGUAGES;
  return list ? parseLanguages(list) : LANGUAGES;
}
