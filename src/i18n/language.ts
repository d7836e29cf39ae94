import './pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../../domain/languages';
import { CATALOG_LOADERS } from './catalogs';
import { recordCurrentLanguage } from './currentLanguage';
import patientCatalog from './locales/en.patient.json';

export const i18n = createInstance();
i18n.on('languageChanged', recordCurrentLanguage);

// The `patient` namespace is built in, so that a patient can call when no catalog downloads.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  fallbackNS: 'patient',
  resources: { en: { patient: patientCatalog } },
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});

export async function loadCatalog(language: Language): Promise<void> {
  if (language === 'en' || i18n.hasResourceBundle(language, 'translation')) return;
  const { default: catalog } = await CATALOG_LOADERS[language]();
  i18n.addResourceBundle(language, 'translation', catalog);
}

let requestedLanguage: Language = 'en';

/** Rejects, leaving the language unchanged, if the catalog cannot be downloaded. */
export async function changeLanguage(language: Language): Promise<void> {
  requestedLanguage = language;
  await loadCatalog(language);
  if (requestedLanguage === language && i18n.language !== language) {
    await i18n.changeLanguage(language);
  }
}

/** Repeats the last change of language, whose download may have failed. */
export function loadRequestedLanguage(): Promise<void> {
  return changeLanguage(requestedLanguage);
}
