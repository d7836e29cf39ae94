import { useTranslation } from 'react-i18next';
import { isLanguage, type Language } from '../../domain/languages';

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}
