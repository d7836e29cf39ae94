import { useTranslation } from 'react-i18next';
import type { Call } from '../../../domain/model/call';
import type { HelpLevel } from '../../../domain/model/helpRequest';
import { useSendHelpRequest } from '../../hooks/useHelpActions';
import { BottomSheet } from '../common/BottomSheet';
import { HelpLevelButtons } from './HelpLevelButtons';

export function CallHelpSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation();
  const sendHelpRequest = useSendHelpRequest();

  async function sendForCall(level: HelpLevel) {
    const origin = { departmentId: call.departmentId, callId: call.id, location: null };
    if (await sendHelpRequest(level, origin)) onClose();
  }

  return (
    <BottomSheet
      title={t('call.action.callForHelp')}
      subtitle={`${call.roomLabel} · ${call.departmentName}`}
      onClose={onClose}
    >
      <HelpLevelButtons onSelect={sendForCall} />
    </BottomSheet>
  );
}
