import 'i18next';
import type englishCatalog from './locales/en.json';
import type patientCatalog from './locales/en.patient.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog & typeof patientCatalog };
  }
}
