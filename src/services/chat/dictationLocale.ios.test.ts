import { mockSpeechRecognizer } from '../../../test/support/chat/voiceMocks';
import { findDictationLocale } from './dictationLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

test('iOS refuses a locale other than the device’s, for which it might upload audio', async () => {
  mockSpeechRecognizer(['en-GB', 'zh-CN']);

  await expect(findDictationLocale('zh')).resolves.toBeNull();
});
