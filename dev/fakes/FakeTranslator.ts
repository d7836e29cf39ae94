import type { Language } from '../../domain/languages';
import type { Translator } from '../../domain/translator';

type Phrase = Partial<Record<Language, string>>;

const PHRASES: Phrase[] = [
  {
    en: "I can't reach my glass.",
    es: 'No alcanzo mi vaso.',
    de: 'Ich komme nicht an mein Glas.',
    ar: 'لا أستطيع الوصول إلى كوبي.',
  },
  { en: 'My head hurts a lot.', es: 'Me duele mucho la cabeza.', de: 'Mein Kopf tut sehr weh.' },
  { en: 'I am bleeding.', es: 'Estoy sangrando.', de: 'Ich blute.' },
  { en: 'I need a blanket.', es: 'Necesito una manta.', de: 'Ich brauche eine Decke.' },
  {
    en: 'I will bring you water.',
    es: 'Le traeré agua.',
    de: 'Ich bringe Ihnen Wasser.',
    ar: 'سأحضر لك الماء.',
  },
  {
    en: 'I will be there in 5 minutes.',
    es: 'Estaré allí en 5 minutos.',
    de: 'Ich bin in 5 Minuten da.',
    ar: 'سأكون هناك خلال 5 دقائق.',
  },
  {
    en: 'I took 2 tablets at noon.',
    es: 'Tomé 2 pastillas al mediodía.',
    de: 'Ich habe mittags 2 Tabletten genommen.',
  },
];

function normalizeText(text: string): string {
  return text.trim().toLowerCase().replace(/\.$/, '');
}

/** A lookup table for development without models. It rejects any other text. */
export class FakeTranslator implements Translator {
  async translate(text: string, from: Language, to: Language): Promise<string> {
    const phrase = PHRASES.find(
      (entry) => normalizeText(entry[from] ?? '') === normalizeText(text),
    );
    const translatedText = phrase?.[to];
    if (translatedText === undefined) throw new Error(`No ${from}-${to} entry for the text`);
    return translatedText;
  }
}
