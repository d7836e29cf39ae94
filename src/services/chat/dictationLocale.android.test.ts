import { mockSpeechRecognizer } from '../../../test/support/chat/voiceMocks';
import { findDictationLocale } from './dictationLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

test('Android uses an installed locale other than the device’s', async () => {
  mockSpeechRecognizer(['en-GB', 'cmn-Hans-CN']);

  await expect(findDictationLocale('zh')).resolves.toBe('cmn-Hans-CN');
});
