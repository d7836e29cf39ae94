import * as v from 'valibot';
import { create } from 'zustand';
import { createStoredValue, PLAIN_TEXT } from '../services/storage/storedValue';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

const storedPreference = createStoredValue(
  'wardlight.theme',
  v.picklist(THEME_PREFERENCES),
  PLAIN_TEXT,
);
const usePreferenceStore = create<ThemePreference>(() => 'system');

export const useThemePreference = () => usePreferenceStore();

export function setThemePreference(preference: ThemePreference): void {
  usePreferenceStore.setState(preference);
  storedPreference.write(preference);
}

/** Called once at startup. */
export async function restoreThemePreference(): Promise<void> {
  const preference = await storedPreference.read();
  if (preference) usePreferenceStore.setState(preference);
}
