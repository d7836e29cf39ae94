import './pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { languageStore, type LanguageState } from './languageStore';

export { changeLanguage, loadCatalog } from './languageStore';

export const i18n = createInstance();

function applyLanguageState({ language, catalogs }: LanguageState): void {
  for (const [code, catalog] of Object.entries(catalogs)) {
    if (!i18n.hasResourceBundle(code, 'translation')) {
      i18n.addResourceBundle(code, 'translation', catalog);
    }
  }
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

/** Synchronous. From then on i18next follows `languageStore`. */
export function initializeI18n(): void {
  void i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    // React renders strings as text. Code that builds HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  applyLanguageState(languageStore.getState());
  languageStore.subscribe(applyLanguageState);
}
