import type { ResourceKey } from 'i18next';
import type { Language } from '../../domain/languages';

type CatalogLoader = () => Promise<{ default: ResourceKey }>;

/** On the web each catalog is its own download. */
export const CATALOG_LOADERS: Record<Exclude<Language, 'en'>, CatalogLoader> = {
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  pt: () => import('./locales/pt.json'),
  it: () => import('./locales/it.json'),
  ru: () => import('./locales/ru.json'),
  uk: () => import('./locales/uk.json'),
  tr: () => import('./locales/tr.json'),
  ar: () => import('./locales/ar.json'),
  hi: () => import('./locales/hi.json'),
  zh: () => import('./locales/zh.json'),
};
