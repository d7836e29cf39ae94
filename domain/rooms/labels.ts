export const MAX_IMPORT_ROW_COUNT = 5000;

/** Removes invisible differences: spacing, zero-width marks and Unicode composition. */
export function normalizeLabel(label: string): string {
  return label
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Two room labels or department names are the same if their keys are equal. */
export function getLabelKey(label: string): string {
  return normalizeLabel(label).toLowerCase();
}

/** Control characters and U+FFFD result from decoding with the wrong encoding. */
export function hasInvalidCharacters(label: string): boolean {
  return /[\p{Cc}\uFFFD]/u.test(label);
}

const DIGIT_RUN_WIDTH = 12;

/** Sorts "9" before "10". Hermes does not support Intl.Collator's `numeric` on every platform. */
export function sortByLabel<Item>(items: Item[], getLabel: (item: Item) => string): Item[] {
  return items
    .map((item) => ({
      item,
      key: getLabel(item)
        .toLowerCase()
        .normalize('NFD')
        .replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0')),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
