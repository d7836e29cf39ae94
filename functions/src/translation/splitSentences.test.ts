import { splitSentences } from './splitSentences';

test.each([
  ['zh', '我头疼。我想喝水！请快来？', ['我头疼。', '我想喝水！', '请快来？']],
  ['hi', 'दर्द है। पानी चाहिए। जल्दी आइए।', ['दर्द है।', 'पानी चाहिए।', 'जल्दी आइए।']],
  ['en', 'i fell. my arm hurts. come now', ['i fell.', 'my arm hurts.', 'come now']],
  ['es', 'tengo sed\n\nme duele', ['tengo sed', 'me duele']],
] as const)('splits a text in %s into its sentences', (language, text, sentences) => {
  expect(splitSentences(text, language)).toEqual(sentences);
});

test('keeps a decimal dose in one sentence', () => {
  expect(splitSentences('take 0.5 mg at night', 'en')).toEqual(['take 0.5 mg at night']);
});
