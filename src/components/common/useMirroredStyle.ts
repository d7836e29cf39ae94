import type { ViewStyle } from 'react-native';
import { isRightToLeft } from '../../../domain/languages';
import { useLanguage } from '../../i18n/useLanguage';

const MIRRORED_STYLE: ViewStyle = { transform: [{ scaleX: -1 }] };

/** Returns a style that flips a view horizontally when the language is right-to-left. */
export function useMirroredStyle(): ViewStyle | undefined {
  const language = useLanguage();
  return isRightToLeft(language) ? MIRRORED_STYLE : undefined;
}
