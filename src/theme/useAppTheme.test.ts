import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { useAppTheme } from './useAppTheme';
import { restoreThemePreference, setThemePreference } from './useThemePreference';

/** Resets the preference in memory and keeps the stored one. */
async function restartApp() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  setThemePreference('system');
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
}

beforeEach(() => setThemePreference('system'));

it('lets the dark preference override a light system theme', () => {
  const { result } = renderHook(useAppTheme);
  expect(result.current.isDark).toBe(false);
  act(() => setThemePreference('dark'));
  expect(result.current.isDark).toBe(true);
});

it('restores the preference after a restart', async () => {
  setThemePreference('dark');
  await restartApp();
  await restoreThemePreference();
  expect(renderHook(useAppTheme).result.current.isDark).toBe(true);
});
