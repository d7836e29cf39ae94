import { once } from 'es-toolkit';

import { LANGUAGES, type Language, type TextLanguage } from '../../../domain/languages';

/** Shorter texts, such as "no urine" or a drug's name, score as almost any language. */
const MIN_WORD_COUNT = 3;
/** The detector's scores run from 0 to 1. Below this one, its best guess is noise. */
const MIN_SCORE = 0.7;
/** Languages whose scores differ by less than this cannot be told apart. */
const TIE_MARGIN = 0.01;

interface Script {
  pattern: RegExp;
  /** How far another language of the script must outscore the interface language. */
  minLead: number;
}

const LATIN: Script = { pattern: /\p{Script=Latin}/u, minLead: 0.25 };
const CYRILLIC: Script = { pattern: /\p{Script=Cyrillic}/u, minLead: 0.02 };

const SCRIPTS: Record<Language, Script> = {
  en: LATIN,
  es: LATIN,
  fr: LATIN,
  de: LATIN,
  pt: LATIN,
  it: LATIN,
  tr: LATIN,
  ru: CYRILLIC,
  uk: CYRILLIC,
  ar: { pattern: /\p{Script=Arabic}/u, minLead: 0.08 },
  hi: { pattern: /\p{Script=Devanagari}/u, minLead: 0.08 },
  zh: { pattern: /\p{Script=Han}/u, minLead: 0.08 },
};

// The package is ESM only, and its n-gram table would lengthen every function's cold start.
// It scores all of its 60 languages: a subset would force Dutch or Polish into one of ours.
const loadDetector = once(async () => (await import('eld/small')).eld);

/**
 * Returns the language that `text` is written in. Detection is weak on short texts, so it overrides
 * the writer's interface language only for another script, or for a clear lead in a longer text.
 */
export async function detectLanguage(
  text: string,
  interfaceLanguage: Language,
): Promise<TextLanguage> {
  const words = text.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
  const isLongEnough = words.length >= MIN_WORD_COUNT;
  const { pattern, minLead } = SCRIPTS[interfaceLanguage];
  // Writers of every script use a Latin word or two, such as "ok" or "SpO2".
  const isOtherScript =
    !pattern.test(text) && (isLongEnough || words.some((word) => !LATIN.pattern.test(word)));
  if (!isOtherScript && !isLongEnough) return interfaceLanguage;

  const scores: Partial<Record<string, number>> = (await loadDetector()).detect(text).getScores();
  const getScore = (language: string) => scores[language] ?? 0;
  const bestScore = Math.max(MIN_SCORE, ...Object.keys(scores).map(getScore));
  const hasClearLead = bestScore > MIN_SCORE && bestScore - getScore(interfaceLanguage) >= minLead;
  if (!isOtherScript && !hasClearLead) return interfaceLanguage;

  const [bestLanguage, tiedLanguage] = LANGUAGES.filter(
    (language) => bestScore - getScore(language) < TIE_MARGIN,
  );
  return bestLanguage !== undefined && tiedLanguage === undefined ? bestLanguage : 'unknown';
}
