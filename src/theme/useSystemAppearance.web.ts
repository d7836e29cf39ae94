import { useEffect } from 'react';
import { useAppTheme } from './useAppTheme';

/** Applies the theme to what the browser draws: scroll bars, form controls, the focus ring. */
export function useSystemAppearance(): void {
  const { isDark, colors } = useAppTheme();

  useEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = isDark ? 'dark' : 'light';
    style.setProperty('--focus-color', colors.primary.text);
    document.body.style.backgroundColor = colors.background;
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.background);
  }, [isDark, colors]);
}
