import { isLanguage, LANGUAGES, type Language } from '../../domain/languages';

/** Parses a comma-separated list such as `es,de`. */
export function parseLanguages(list: string): Language[] {
  return list.split(',').map((code) => {
    if (isLanguage(code)) return code;
    throw new Error(`Unknown language "${code}"; expected one of ${LANGUAGES.join(', ')}`);
  });
}
