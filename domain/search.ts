import { foldText } from './text';

function splitSearchWords(text: string): string[] {
  return foldText(text).split(/[\s_]+/);
}

/** Whether every word of `searchText` occurs in `texts`, ignoring letter case and accents. */
export function matchesSearch(texts: string[], searchText: string): boolean {
  const content = foldText(texts.join(' '));
  return splitSearchWords(searchText).every((word) => content.includes(word));
}
