import type { Language } from '../../../domain/languages';

/**
 * The engine's own splitter misses the full stops of Chinese and Hindi, and sentences that start in
 * lower case. Its models are trained on single sentences, and drop parts of a longer input.
 */
export function splitSentences(text: string, language: Language): string[] {
  // Unicode's rules take a full stop before a lower-case letter for an abbreviation.
  const capitalizedText = text.replace(/(?<=\.\s+)\p{Ll}/gu, (letter) => 'A'.repeat(letter.length));
  const segments = new Intl.Segmenter(language, { granularity: 'sentence' }).segment(
    capitalizedText,
  );
  return Array.from(segments, ({ index, segment }) =>
    text.slice(index, index + segment.length).trim(),
  ).filter((sentence) => sentence !== '');
}
