import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, StatusBar } from 'react-native';
import { useAppTheme } from './useAppTheme';
import { useThemePreference } from './useThemePreference';

/** Applies the theme to what the system draws: status bar, pickers, keyboard, root background. */
export function useSystemAppearance(): void {
  const { isDark, colors } = useAppTheme();
  const preference = useThemePreference();

  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    StatusBar.setBarStyle(isDark ? 'light-content' : 'dark-content');
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [isDark, colors.background]);
}
