import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { applyDeviceLanguage, applyHospitalLanguage, chooseDeviceLanguage } from './deviceLanguage';
import { changeLanguage } from './language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('./language', () => ({ changeLanguage: jest.fn(async () => {}) }));

function setSystemLanguages(...languageCodes: string[]): void {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);
}

beforeEach(async () => {
  jest.mocked(changeLanguage).mockClear();
  await AsyncStorage.clear();
});

it('starts in the first system language that is supported', async () => {
  setSystemLanguages('pl', 'uk', 'en');
  await applyDeviceLanguage();
  expect(changeLanguage).toHaveBeenLastCalledWith('uk');
});

it('prefers a chosen language to the system’s at the next start', async () => {
  setSystemLanguages('de');
  await chooseDeviceLanguage('tr');
  await applyDeviceLanguage();
  expect(jest.mocked(changeLanguage).mock.calls).toEqual([['tr'], ['tr']]);
});

it('uses the hospital’s language when no system language is supported', async () => {
  setSystemLanguages('pl');
  await applyHospitalLanguage('de');
  expect(changeLanguage).toHaveBeenLastCalledWith('de');
});

it('ignores the hospital’s language when a system language is supported', async () => {
  setSystemLanguages('es');
  await applyHospitalLanguage('de');
  expect(changeLanguage).not.toHaveBeenCalled();
});
