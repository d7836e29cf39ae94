import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRightToLeft } from '../../../domain/languages';
import { useLanguage } from '../../i18n/useLanguage';

/** Lays out `children` in the language's direction. */
export function LanguageDirection({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const dir = isRightToLeft(language) ? 'rtl' : 'ltr';

  // Modals are rendered outside this view's element.
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = dir;
  }, [language, dir]);

  // react-native-web resolves start and end from `dir`, which React Native's types omit.
  const webProps = { dir };
  return (
    <View style={styles.root} {...webProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
