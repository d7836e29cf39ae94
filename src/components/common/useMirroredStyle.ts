import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

const MIRRORED_STYLE: ViewStyle = { transform: [{ scaleX: -1 }] };

/** Returns a style that flips a view horizontally when the language is right-to-left. */
export function useMirroredStyle(): ViewStyle | undefined {
  const { i18n } = useTranslation();
  return i18n.dir() === 'rtl' ? MIRRORED_STYLE : undefined;
}
