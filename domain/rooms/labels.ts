import { foldCase } from '../text';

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
  return foldCase(normalizeLabel(label));
}

/** Control characters and U+FFFD result from decoding with the wrong encoding. */
export function hasInvalidCharacters(label: string): boolean {
  return /[\p{Cc}\uFFFD]/u.test(label);
}
