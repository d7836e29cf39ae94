import { containsDigit, needsTranslationRequest, type TranslatableText } from './translatedText';

const spanishText: TranslatableText = {
  text: 'Tengo sed',
  lang: 'es',
  isLangDetected: true,
  translations: { en: 'I am thirsty' },
};

test.each([
  ['the same language', 'es', false],
  ['a stored translation', 'en', false],
  ['a third language', 'de', true],
] as const)('for a reader with %s, a request is needed: %s', (_, readerLang, expected) => {
  expect(needsTranslationRequest(spanishText, readerLang)).toBe(expected);
});

test('a text of undetected language needs a request even in the writer’s interface language', () => {
  expect(needsTranslationRequest({ ...spanishText, isLangDetected: false }, 'es')).toBe(true);
});

test.each(['2 tablets', '٥ دقائق', '५ मिनट', '５分钟'])('"%s" contains a digit', (text) => {
  expect(containsDigit(text)).toBe(true);
});

test('a number in words is not a digit', () => {
  expect(containsDigit('two tablets')).toBe(false);
});
