import * as v from 'valibot';
import { isLanguage, LANGUAGES, type Language } from '../../domain/languages';
import { LANGUAGE_KEY } from '../services/storage/storageKeys';
import { createStoredValue, PLAIN_TEXT } from '../services/storage/storedValue';
import { changeLanguage } from './language';
import { getSystemLanguages } from './systemLanguages';

const storedLanguage = createStoredValue(LANGUAGE_KEY, v.picklist(LANGUAGES), PLAIN_TEXT);

/** The language chosen on this device, or else the first supported one of the system's. */
async function readDeviceLanguage(): Promise<Language | undefined> {
  return [await storedLanguage.read(), ...getSystemLanguages()].find(isLanguage);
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

let recentChoice: Language | undefined;

/** The language chosen since the app started and since the last sign-in. */
export function getRecentLanguageChoice(): Language | undefined {
  return recentChoice;
}

export function clearRecentLanguageChoice(): void {
  recentChoice = undefined;
}

/** Rejects, saving nothing, if the catalog cannot be downloaded. */
export async function chooseDeviceLanguage(language: Language): Promise<void> {
  await changeLanguage(language);
  storedLanguage.write(language);
  recentChoice = language;
}
