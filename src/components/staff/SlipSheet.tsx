import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { useRequestResult } from '../../hooks/useAsyncState';
import { runDestructiveAction, runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { printSlips } from '../../services/printing/slipPrinting';
import { issueSlips, replaceSlip } from '../../services/staff/slips';
import { PendingState } from '../admin/PendingState';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { InviteLinkCard } from './InviteLinkCard';

/** Shows a person's code, which they can scan from the screen. Opening it issues a missing slip. */
export function SlipSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const { t } = useTranslation();
  const { id: staffId, displayName: name } = staff;
  const slips = useRequestResult(staffId, () => issueSlips([staffId]));
  const token = slips.data?.[0]?.token;

  async function confirmReplacement() {
    const isReplaced = await runDestructiveAction(() => replaceSlip(staffId), {
      title: t('slips.replace'),
      message: t('slips.replaceMessage', { name }),
      confirmLabel: t('slips.replaceConfirm'),
    });
    if (isReplaced) showToast(t('slips.replaced'));
    // Also after a failure, because the response can be lost while the slip is replaced.
    slips.retry();
  }

  return (
    <BottomSheet
      title={name}
      subtitle={t('staffAdmin.login', { login: staff.login })}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon={Printer}
          label={t('slips.printOne')}
          disabled={token === undefined}
          onPress={() => runWithErrorToast(() => printSlips([staff]))}
        />
      }
    >
      {token === undefined ? (
        <PendingState sources={[slips]} />
      ) : (
        <>
          <InviteLinkCard token={token} codeLabel={t('slips.qrCode', { name })} />
          <Button
            variant="outline"
            icon={RefreshCw}
            label={t('slips.replace')}
            onPress={confirmReplacement}
          />
        </>
      )}
    </BottomSheet>
  );
}
