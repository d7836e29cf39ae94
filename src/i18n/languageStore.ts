import type { ResourceKey } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { Language } from '../../domain/languages';
import { CATALOG_LOADERS } from './catalogs';

export interface LanguageState {
  language: Language;
  /** The catalogs downloaded so far. English is built in and never listed. */
  catalogs: Partial<Record<Language, ResourceKey>>;
}

/** The interface language. i18next follows this store, because a room link loads without it. */
export const languageStore = createStore<LanguageState>(() => ({ language: 'en', catalogs: {} }));

export async function loadCatalog(language: Language): Promise<void> {
  if (language === 'en' || language in languageStore.getState().catalogs) return;
  const { default: catalog } = await CATALOG_LOADERS[language]();
  languageStore.setState(({ catalogs }) => ({ catalogs: { ...catalogs, [language]: catalog } }));
}

let requestedLanguage: Language = 'en';

/** Rejects, leaving the language unchanged, if the catalog cannot be downloaded. */
export async function changeLanguage(language: Language): Promise<void> {
  requestedLanguage = language;
  await loadCatalog(language);
  if (requestedLanguage === language) languageStore.setState({ language });
}

export function getCurrentLanguage(): Language {
  return languageStore.getState().language;
}
