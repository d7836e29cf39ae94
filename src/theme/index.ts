export { createThemedStyles } from './createThemedStyles';
export { darkTheme, lightTheme, type AppTheme, type GradientName, type Tone } from './themes';
export { breakpoints, type TextVariant } from './tokens';
export { useAppTheme } from './useAppTheme';
export { useIsTextCramped, useLayoutSize, type LayoutSize } from './useLayoutSize';
export { useReducedMotion } from './useReducedMotion';
export { THEME_PREFERENCES, useThemePreference, type ThemePreference } from './useThemePreference';
