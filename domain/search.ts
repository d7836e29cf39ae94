function normalizeText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('_', ' ').toLowerCase();
}

/** Whether every word of `searchText` occurs in `texts`, ignoring letter case and accents. */
export function matchesSearch(texts: string[], searchText: string): boolean {
  const content = normalizeText(texts.join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => content.includes(word));
}
