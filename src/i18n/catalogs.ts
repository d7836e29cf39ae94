import type { ResourceKey } from 'i18next';
import type { Language } from '../../domain/languages';

/** On the web each catalog is its own download. English is built in, as the fallback. */
export const CATALOG_LOADERS: Partial<Record<Language, () => Promise<{ default: ResourceKey }>>> = {
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  ar: () => import('./locales/ar.json'),
};
