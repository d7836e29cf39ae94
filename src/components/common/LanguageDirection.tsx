import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRightToLeft } from '../../../domain/languages';
import { useLanguage } from '../../i18n/useLanguage';

/** Lays out `children` in the language's direction. I18nManager.forceRTL would need a restart. */
export function LanguageDirection({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  return <View style={[styles.root, { direction }]}>{children}</View>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
