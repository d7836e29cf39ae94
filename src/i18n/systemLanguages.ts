import { getLocales } from 'expo-localization';

/** Language codes without a region, most preferred first. */
export function getSystemLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
