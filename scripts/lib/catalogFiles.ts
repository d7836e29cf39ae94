import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../domain/languages';
import type englishCatalog from '../../src/i18n/locales/en.json';
import { ROOT_DIRECTORY } from './paths';

export function readCatalog(language: Language): typeof englishCatalog {
  const catalogPath = path.join(ROOT_DIRECTORY, 'src', 'i18n', 'locales', `${language}.json`);
  return JSON.parse(readFileSync(catalogPath, 'utf8')) as typeof englishCatalog;
}
