import { act, renderHook } from '@testing-library/react-native';
import { useAppTheme } from './useAppTheme';
import { useThemePreference } from './useThemePreference';

it('lets the dark preference override a light system theme', () => {
  const { result } = renderHook(useAppTheme);
  expect(result.current.isDark).toBe(false);
  act(() => void useThemePreference.getState().setPreference('dark'));
  expect(result.current.isDark).toBe(true);
});
