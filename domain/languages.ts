/** Each interface language with its name in its own script. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  ru: 'Русский',
  uk: 'Українська',
  tr: 'Türkçe',
  ar: 'العربية',
  hi: 'हिन्दी',
  zh: '中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The language of a written text. `unknown` is none of the twelve, or cannot be told. */
export const TEXT_LANGUAGES = [...LANGUAGES, 'unknown'] as const;
export type TextLanguage = (typeof TEXT_LANGUAGES)[number];

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
