import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkTheme, lightTheme, type AppTheme } from './themes';
import { useThemePreference } from './useThemePreference';

// One subscription serves every component; useColorScheme would add a listener for each.
const useSystemColorScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemColorScheme.setState({ colorScheme }));

export function useAppTheme(): AppTheme {
  const preference = useThemePreference();
  const systemColorScheme = useSystemColorScheme((state) => state.colorScheme);
  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}
