import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const STORAGE_KEY = 'wardlight.theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface ThemePreferenceState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

function logStorageFailure(error: unknown): null {
  console.warn(`AsyncStorage failed for key "${STORAGE_KEY}"`, error);
  return null;
}

export const useThemePreference = create<ThemePreferenceState>((set) => ({
  preference: 'system',
  setPreference: (preference) => {
    set({ preference });
    void AsyncStorage.setItem(STORAGE_KEY, preference).catch(logStorageFailure);
  },
}));

/** Called once at startup. */
export async function restoreThemePreference(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(logStorageFailure);
  const preference = THEME_PREFERENCES.find((candidate) => candidate === storedValue);
  if (preference) useThemePreference.setState({ preference });
}
