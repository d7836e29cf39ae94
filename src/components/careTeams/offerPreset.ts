import { i18n } from '../../i18n/language';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';

/** Explains "Assigned nurse first", and calls `applyPreset` if the user agrees. */
export async function offerPreset(applyPreset: () => Promise<unknown>): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('assignBeds.preset.title'),
    message: i18n.t('assignBeds.preset.message'),
    confirmLabel: i18n.t('assignBeds.preset.confirm'),
    cancelLabel: i18n.t('assignBeds.preset.decline'),
  });
  if (isConfirmed) await runWithErrorToast(applyPreset);
}
