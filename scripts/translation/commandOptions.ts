import path from 'node:path';

import { isLanguage, LANGUAGES, type Language } from '../../domain/languages';

export const DEFAULT_MODELS_DIRECTORY = path.join(__dirname, '../../functions/models');

/** Parses a comma-separated list such as `es,de`. */
export function parseLanguages(list: string): Language[] {
  return list.split(',').map((code) => {
    if (isLanguage(code)) return code;
    throw new Error(`Unknown language "${code}"; expected one of ${LANGUAGES.join(', ')}`);
  });
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
