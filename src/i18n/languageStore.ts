import { createStore } from 'zustand/vanilla';
import type { Language } from '../../domain/languages';
import { BUILT_IN_CATALOGS } from './builtInCatalogs';
import { CATALOG_LOADERS, type Catalogs } from './catalogs';

export interface LanguageState {
  language: Language;
  catalogs: Catalogs;
}

/** The interface language. i18next follows this store, because a room link loads without it. */
export const languageStore = createStore<LanguageState>(() => ({
  language: 'en',
  catalogs: BUILT_IN_CATALOGS,
}));

export async function loadCatalog(language: Language): Promise<void> {
  if (language in languageStore.getState().catalogs) return;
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

/** Repeats the last change of language, whose download may have failed. */
export function loadRequestedLanguage(): Promise<void> {
  return changeLanguage(requestedLanguage);
}

export function getCurrentLanguage(): Language {
  return languageStore.getState().language;
}
