import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { isRightToLeft } from '../../../domain/languages';
import { useLanguage } from '../../i18n/useLanguage';
import type { AlertOverlayProps } from './AlertOverlay.types';

/** iOS does not present a second Modal while a sheet is open, so this draws in the window itself. */
export function AlertOverlay({ children }: AlertOverlayProps) {
  const direction = isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
  return (
    <FullWindowOverlay>
      <View style={[StyleSheet.absoluteFill, { direction }]}>{children}</View>
    </FullWindowOverlay>
  );
}
