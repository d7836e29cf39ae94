import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '../../../domain/languages';

function isLocaleOf(language: Language, locale: string): boolean {
  // Android names Mandarin `cmn`.
  return locale.replace(/^cmn/, 'zh').split(/[-_]/)[0] === language;
}

/** Returns a locale in which this phone recognizes `language` without a server, or null. */
export async function findDictationLocale(language: Language): Promise<string | null> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const candidates = installedLocales.filter((locale) => isLocaleOf(language, locale));

  const [{ languageCode, regionCode }] = getLocales();
  const deviceLocale = candidates.find((locale) => locale === `${languageCode}-${regionCode}`);
  // iOS reports on-device support for the device's locale only. For another locale it may ignore
  // `requiresOnDeviceRecognition` and upload the audio.
  if (Platform.OS === 'ios') return deviceLocale ?? null;
  return deviceLocale ?? candidates[0] ?? null;
}
