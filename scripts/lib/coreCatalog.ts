import { pick } from 'es-toolkit';
import englishCatalog from '../../src/i18n/locales/en.json';

/** The English texts in the first download of a room link. */
export function extractCoreCatalog() {
  return pick(englishCatalog, ['common', 'call', 'components', 'patient']);
}
