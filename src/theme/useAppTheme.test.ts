import { act, renderHook } from '@testing-library/react-native';
import { useAppTheme } from './useAppTheme';
import { restoreThemePreference, useThemePreference } from './useThemePreference';

const restartApp = () => useThemePreference.setState(useThemePreference.getInitialState());

beforeEach(restartApp);

it('lets the dark preference override a light system theme', () => {
  const { result } = renderHook(useAppTheme);
  expect(result.current.isDark).toBe(false);
  act(() => useThemePreference.getState().setPreference('dark'));
  expect(result.current.isDark).toBe(true);
});

it('restores the preference after a restart', async () => {
  useThemePreference.getState().setPreference('dark');
  restartApp();
  await restoreThemePreference();
  expect(renderHook(useAppTheme).result.current.isDark).toBe(true);
});
