import { LANGUAGES } from '../../../domain/languages';
import { messages } from '../../../test/fixtures/wardMessages.json';
import { detectLanguage } from './detectLanguage';

test('overrides the interface language for a sentence that is clearly in another', async () => {
  expect(await detectLanguage('Me duele mucho la cabeza y no puedo dormir', 'en')).toBe('es');
});

test('overrides the interface language for two words in another script', async () => {
  expect(await detectLanguage('Мне плохо', 'en')).toBe('ru');
});

test.each(['ok', 'no', '500', '🙂'])('keeps the interface language for "%s"', async (text) => {
  expect(await detectLanguage(text, 'de')).toBe('de');
});

test('keeps a Cyrillic interface language for a Latin abbreviation', async () => {
  expect(await detectLanguage('SpO2 88', 'ru')).toBe('ru');
});

test.each(['no urine', 'allergic to penicillin'])('takes "%s" for English', async (text) => {
  expect(await detectLanguage(text, 'en')).toBe('en');
});

test.each([
  ['Polish', 'en', 'Nie mogę oddychać'],
  ['Dutch', 'es', 'Ik heb veel pijn in mijn buik'],
  ['Urdu', 'en', 'میرے سر میں درد ہے'],
  ['Urdu', 'ar', 'میرے سر میں درد ہے'],
  ['Bulgarian', 'en', 'Боли ме главата и не мога да спя'],
  ['Bulgarian', 'ru', 'Боли ме главата и не мога да спя'],
] as const)('reports %s in the %s interface as unknown', async (_name, interfaceLanguage, text) => {
  expect(await detectLanguage(text, interfaceLanguage)).toBe('unknown');
});

test('overrides a correct interface language for under 1% of short ward messages', async () => {
  const isOverridden = await Promise.all(
    LANGUAGES.flatMap((language) =>
      messages[language].map(async (text) => (await detectLanguage(text, language)) !== language),
    ),
  );

  expect(isOverridden.filter(Boolean).length / isOverridden.length).toBeLessThan(0.01);
});
