/** Latin, Greek and Cyrillic accents, Arabic vowel signs and tatweel, and the Devanagari nukta. */
const OPTIONAL_MARKS = /\p{Script=Inherited}|\u0640|\u093C/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ł: 'l', ø: 'o', œ: 'oe' };

const DIGIT_RUN_WIDTH = 12;

/** Equal for texts that differ only in letter case, in any language: İ, I, ı and i are one letter. */
export function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307+/g, 'i')
    .replaceAll('ς', 'σ')
    .normalize();
}

/** Equal for texts that differ only in letter case, accents or the script of their digits. */
export function foldText(text: string): string {
  return toAsciiDigits(foldCase(text))
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[æđłøœ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Unicode encodes each script's digits as one run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Replaces the decimal digits of every script with 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Hermes does not support the `numeric` option on every platform, so numbers are padded. */
const collator = new Intl.Collator();

function getSortKey(label: string): string {
  return (
    toAsciiDigits(label)
      .replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0'))
      // A bed's letter precedes every word, because a digit sorts before a letter.
      .replace(/(\d)[\s./-]*(\p{L})(?![\p{L}\p{M}])/gu, '$1 0$2')
  );
}

/** Natural order: "Ward 2" before "Ward 10", and "501 B" and "501 C" before "501 Bathroom". */
export function compareLabels(first: string, second: string): number {
  return collator.compare(getSortKey(first), getSortKey(second));
}

/** A copy of `items` in the order of `compareLabels`. */
export function sortByLabel<Item>(
  items: readonly Item[],
  getLabel: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(getLabel(item)) }))
    .sort((first, second) => collator.compare(first.key, second.key))
    .map(({ item }) => item);
}
