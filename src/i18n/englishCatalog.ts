import { i18n } from './language';
import englishCatalog from './locales/en.json';

/** Adds the English texts outside the `patient` namespace, which a room link does not download. */
export function addEnglishCatalog(): void {
  i18n.addResourceBundle('en', 'translation', englishCatalog);
}
