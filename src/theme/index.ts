export { createThemedStyles } from './createThemedStyles';
export { lightTheme, type AppTheme, type GradientName, type Tone } from './themes';
export { typography, type TextVariant } from './tokens';
export { useAppTheme } from './useAppTheme';
export { useFontScale } from './useFontScale';
export {
  useHasRoomForPinning,
  useIsStackedLayout,
  useIsCompactLayout,
  useLayoutSize,
} from './useLayoutSize';
export { useReducedMotion } from './useReducedMotion';
export { setThemePreference, THEME_PREFERENCES, useThemePreference } from './useThemePreference';
