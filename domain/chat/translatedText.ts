import type { Language, TextLanguage } from '../languages';
import type { Call } from '../model/call';
import type { Translations } from '../model/message';

/** A message's text or a call's written reason. */
export interface TranslatableText {
  text: string;
  lang: TextLanguage;
  /** False while `lang` is only the writer's interface language. */
  isLangDetected: boolean;
  translations: Translations;
}

export function getReasonText(call: Call): TranslatableText | null {
  if (call.text === null) return null;
  return {
    text: call.text,
    lang: call.textLang ?? call.patientLang,
    isLangDetected: call.textLang !== null,
    translations: call.textTranslations,
  };
}

/** True while the server has work left before `readerLang` can be served. */
export function needsTranslationRequest(source: TranslatableText, readerLang: Language): boolean {
  if (!source.isLangDetected) return true;
  return source.lang !== readerLang && source.translations[readerLang] === undefined;
}

/** A mistranslated dose or time is dangerous, so a text with a digit is shown in both languages. */
export function containsDigit(text: string): boolean {
  return /\p{Nd}/u.test(text);
}
