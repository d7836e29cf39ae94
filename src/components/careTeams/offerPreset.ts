import { i18n } from '../../i18n/language';
import { applyChainPreset } from '../../services/careTeams/careTeams';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';

/** Explains "Assigned nurse first", and applies it to the department if the user agrees. */
export async function offerPreset(departmentId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('assignBeds.preset.title'),
    message: i18n.t('assignBeds.preset.message'),
    confirmLabel: i18n.t('assignBeds.preset.confirm'),
    cancelLabel: i18n.t('assignBeds.preset.decline'),
  });
  if (!isConfirmed) return;
  await runWithErrorToast(() => applyChainPreset({ departmentId, preset: 'assigned_nurse_first' }));
}
