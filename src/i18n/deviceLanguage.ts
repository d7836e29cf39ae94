import AsyncStorage from '@react-native-async-storage/async-storage';
import { isLanguage, type Language } from '../../domain/languages';
import { LANGUAGE_KEY } from '../services/storage/storageKeys';
import { changeLanguage } from './language';
import { getSystemLanguages } from './systemLanguages';

function logStorageFailure(error: unknown): null {
  console.warn(`AsyncStorage failed for key "${LANGUAGE_KEY}"`, error);
  return null;
}

/** The language chosen on this device, or else the first supported one of the system's. */
async function readDeviceLanguage(): Promise<Language | undefined> {
  const chosenLanguage = await AsyncStorage.getItem(LANGUAGE_KEY).catch(logStorageFailure);
  return [chosenLanguage, ...getSystemLanguages()].find(isLanguage);
}

/** Keeps the current language if the catalog cannot be downloaded. */
export async function tryChangeLanguage(language: Language): Promise<void> {
  await changeLanguage(language).catch((error: unknown) =>
    console.warn(`Catalog "${language}" failed to load`, error),
  );
}

export async function applyDeviceLanguage(): Promise<void> {
  const language = await readDeviceLanguage();
  if (language) await tryChangeLanguage(language);
}

/** Has an effect only on a device with no chosen language and no supported system language. */
export async function applyHospitalLanguage(defaultLanguage: Language): Promise<void> {
  if ((await readDeviceLanguage()) === undefined) await tryChangeLanguage(defaultLanguage);
}

/** Rejects, saving nothing, if the catalog cannot be downloaded. */
export async function chooseDeviceLanguage(language: Language): Promise<void> {
  await changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language).catch(logStorageFailure);
}
