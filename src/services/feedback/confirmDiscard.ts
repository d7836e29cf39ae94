import { i18n } from '../../i18n/language';
import { requestConfirmation } from './confirmation';

/** Resolves to true if the user agrees to lose their unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('components.discard.title'),
    confirmLabel: i18n.t('components.discard.confirm'),
    cancelLabel: i18n.t('components.discard.cancel'),
    destructive: true,
  });
}
