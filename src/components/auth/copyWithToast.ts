import { i18n } from '../../i18n/language';
import { copyText } from '../../services/clipboard';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';

export async function copyWithToast(text: string): Promise<void> {
  if (await runWithErrorToast(() => copyText(text))) showToast(i18n.t('account.copied'));
}
