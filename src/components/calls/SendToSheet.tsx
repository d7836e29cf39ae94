import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { offerCall } from '../../services/calls/offerCall';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { BottomSheet } from '../common/BottomSheet';
import { ColleagueList } from './ColleagueList';

/** Offers a waiting call to a colleague without accepting it first. */
export function SendToSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation();
  const departmentName = useCallDepartmentName(call);

  async function sendCall({ id, displayName }: Staff): Promise<void> {
    if (!(await runWithErrorToast(() => offerCall(call, id)))) return;
    showToast(t('handOver.offered', { name: displayName }));
    onClose();
  }

  return (
    <BottomSheet
      title={t('sendTo.action')}
      subtitle={compact([call.roomLabel, departmentName]).join(' · ')}
      onClose={onClose}
    >
      <ColleagueList call={call} emptyMessage={t('sendTo.nobodyOnShift')} onSelect={sendCall} />
    </BottomSheet>
  );
}
