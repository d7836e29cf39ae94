import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../domain/languages';
import englishCatalog from '../../src/i18n/locales/en.json';
import patientCatalog from '../../src/i18n/locales/en.patient.json';
import { ROOT_DIRECTORY } from './paths';

const ENGLISH_TEXTS = { ...englishCatalog, ...patientCatalog };

export function readCatalog(language: Language): typeof ENGLISH_TEXTS {
  if (language === 'en') return ENGLISH_TEXTS;
  const catalogPath = path.join(ROOT_DIRECTORY, 'src', 'i18n', 'locales', `${language}.json`);
  return JSON.parse(readFileSync(catalogPath, 'utf8')) as typeof ENGLISH_TEXTS;
}
