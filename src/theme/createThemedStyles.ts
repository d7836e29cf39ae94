import { StyleSheet } from 'react-native';
import type { AppTheme } from './themes';
import { useAppTheme } from './useAppTheme';

/** Returns a hook that gives the style sheet for the active theme, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<AppTheme, Styles>();

  return function useStyles() {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
