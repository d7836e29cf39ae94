import { useTranslation } from 'react-i18next';

import type { Call } from '../../../domain/model/call';
import { ChatView } from '../../components/chat/ChatView';
import { PATIENT_SENDER_ID, patientOutbox } from '../../services/chat/patientOutbox';

export interface PatientChatScreenProps {
  call: Call;
  isOffline?: boolean;
  /** The server raises the reply's urgent alert with `messageId` as its idempotency key. */
  onUrgentReply?: (messageId: string) => void;
  onBack: () => void;
}

export function PatientChatScreen({
  call,
  isOffline = false,
  onUrgentReply,
  onBack,
}: PatientChatScreenProps) {
  const { t } = useTranslation();
  return (
    <ChatView
      key={call.id}
      call={call}
      participant={{ kind: 'patient', id: PATIENT_SENDER_ID, outbox: patientOutbox, onUrgentReply }}
      title={t('chat.patientTitle')}
      subtitle={call.roomLabel}
      isOffline={isOffline}
      isVisible
      onBack={onBack}
    />
  );
}
