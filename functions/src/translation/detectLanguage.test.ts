import { detectLanguage } from './detectLanguage';

test('overrides the interface language for a sentence that is clearly in another', () => {
  expect(detectLanguage('Me duele mucho la cabeza y no puedo dormir', 'en')).toBe('es');
});

test.each(['ok', 'no', '500', '🙂'])('keeps the interface language for "%s"', (text) => {
  expect(detectLanguage(text, 'de')).toBe('de');
});
