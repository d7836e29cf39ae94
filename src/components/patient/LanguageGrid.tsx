import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../domain/languages';
import { chooseDeviceLanguage } from '../../i18n/deviceLanguage';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../common/Banner';
import { LanguageOptions } from './LanguageOptions';

export function LanguageGrid({ onChosen }: { onChosen: () => void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);

  function chooseLanguage(language: Language) {
    setHasFailed(false);
    chooseDeviceLanguage(language).then(onChosen, () => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && <Banner size="large" tone="warning" message={t('patient.languageFailed')} />}
      <LanguageOptions selected={currentLanguage} onSelect={chooseLanguage} />
    </>
  );
}
