import type { ParseKeys } from 'i18next';
import { useStore } from 'zustand';
import coreCatalog from './coreCatalog.json';
import { languageStore } from './languageStore';

export type CoreKey = Extract<ParseKeys, `${keyof typeof coreCatalog}.${string}`>;
type Params = Record<string, string | number | null>;

function findText(catalog: unknown, key: string): string | undefined {
  const value = key
    .split('.')
    .reduce((node, name) => (node as Record<string, unknown> | undefined)?.[name], catalog);
  return typeof value === 'string' ? value : undefined;
}

export function translateCoreText(catalog: unknown, key: CoreKey, params: Params = {}): string {
  const text = findText(catalog, key) ?? findText(coreCatalog, key) ?? key;
  return text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(params[name] ?? ''));
}

/**
 * Replaces `useTranslation` in what a room link shows before the deferred screens load, where
 * i18next and react-i18next would take a sixth of the byte budget. It reads the same catalogs,
 * and supports placeholders but no plurals.
 */
export function useCoreTranslation() {
  const language = useStore(languageStore, (state) => state.language);
  const catalog = useStore(languageStore, (state) => state.catalogs[state.language]);
  return {
    language,
    t: (key: CoreKey, params?: Params) => translateCoreText(catalog, key, params),
  };
}
