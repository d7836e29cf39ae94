import type { ViewStyle } from 'react-native';
import { isRightToLeft } from '../../../domain/languages';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';

const MIRRORED_STYLE: ViewStyle = { transform: [{ scaleX: -1 }] };

/** Returns a style that flips a view horizontally when the language is right-to-left. */
export function useMirroredStyle(): ViewStyle | undefined {
  const { language } = useCoreTranslation();
  return isRightToLeft(language) ? MIRRORED_STYLE : undefined;
}
