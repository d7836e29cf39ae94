import { detectLanguage } from './detectLanguage';

test('overrides the interface language for a sentence that is clearly in another', async () => {
  expect(await detectLanguage('Me duele mucho la cabeza y no puedo dormir', 'en')).toBe('es');
});

test.each(['ok', 'no', '500', '🙂'])('keeps the interface language for "%s"', async (text) => {
  expect(await detectLanguage(text, 'de')).toBe('de');
});
