import type { Language } from '../../../domain/languages';
import { i18n, loadCatalog } from '../../i18n/language';
import { useRequestResult } from '../useRequestResult';

/**
 * Sheets use the hospital's language, whose catalog a browser may have yet to download. `data` is
 * undefined until then, so that no sheet prints in the wrong language.
 */
export function useSheetTranslator(language: Language) {
  const { status, data, reload } = useRequestResult(language, async () => {
    await loadCatalog(language);
    return i18n.getFixedT(language);
  });
  return { status, data, retry: reload };
}
