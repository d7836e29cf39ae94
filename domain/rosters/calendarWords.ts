import { once, range, uniq } from 'es-toolkit';
import { LANGUAGES } from '../languages';
import { foldText } from '../text';

const MIN_MONTH_WORD_LENGTH = 3;
/** Ordinal endings, and the words between the parts of a date, as in "1st of May". */
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'er', 'of', 'de', 'г', 'р', '年', '日', '号'];

export function listWords(foldedText: string): string[] {
  return foldedText.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
}

/** The words of `date` in each format, in all of the app's languages. */
function listDateWords(date: Date, formats: Intl.DateTimeFormatOptions[]): string[] {
  const texts = LANGUAGES.flatMap((language) =>
    formats.map((format) => date.toLocaleString(language, { ...format, timeZone: 'UTC' })),
  );
  return uniq(listWords(foldText(texts.join(' '))));
}

// Beside a day, Russian and Ukrainian inflect the month.
const getMonthWords = once(() =>
  range(12).map((index) =>
    listDateWords(new Date(Date.UTC(2024, index)), [
      { month: 'long' },
      { month: 'short' },
      { month: 'long', day: 'numeric' },
    ]),
  ),
);

const getWeekdayWords = once(() =>
  range(7).flatMap((index) =>
    listDateWords(new Date(Date.UTC(2024, 0, 1 + index)), [
      { weekday: 'long' },
      { weekday: 'short' },
    ]),
  ),
);

/** From 1 to 12, if the folded `word` is the name or abbreviation of exactly one month. */
export function findMonthNumber(word: string): number | undefined {
  if (word.length < MIN_MONTH_WORD_LENGTH) return undefined;
  const monthNumbers = getMonthWords().flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return monthNumbers.length === 1 ? monthNumbers[0] : undefined;
}

/** Whether the folded `word` can stand in a date without changing it: a weekday or a filler. */
export function isIgnorableWord(word: string): boolean {
  return FILLER_WORDS.includes(word) || getWeekdayWords().some((name) => name.startsWith(word));
}
