import type { Language } from './languages';

export interface Translator {
  /** Rejects when the text cannot be translated. */
  translate(text: string, from: Language, to: Language): Promise<string>;
}
