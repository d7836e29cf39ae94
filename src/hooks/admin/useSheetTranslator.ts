import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import type { Language } from '../../../domain/languages';
import { i18n, loadCatalog } from '../../i18n/language';

interface SheetTranslator {
  status: 'loading' | 'error' | 'ready';
  /** Undefined until the catalog has loaded, so that no sheet prints in the wrong language. */
  data: TFunction | undefined;
  retry: () => void;
}

/** Sheets use the hospital's language, whose catalog a browser may have yet to download. */
export function useSheetTranslator(language: Language): SheetTranslator {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ key: string; status: 'error' | 'ready' } | null>(null);
  const key = `${attempt}:${language}`;

  useEffect(() => {
    loadCatalog(language).then(
      () => setResult({ key, status: 'ready' }),
      () => setResult({ key, status: 'error' }),
    );
  }, [key, language]);

  const status = result?.key === key ? result.status : 'loading';
  return {
    status,
    data: status === 'ready' ? i18n.getFixedT(language) : undefined,
    retry: () => setAttempt((count) => count + 1),
  };
}
