import { useTranslation } from 'react-i18next';

import type { Call } from '../../../domain/model/call';
import { ChatView } from '../../components/chat/ChatView';
import type { ChatParticipant } from '../../hooks/chat/useChat';
import { PATIENT_SENDER_ID, patientOutbox } from '../../services/chat/patientOutbox';

const PATIENT: ChatParticipant = { kind: 'patient', id: PATIENT_SENDER_ID, outbox: patientOutbox };

export interface PatientChatScreenProps {
  call: Call;
  isOffline?: boolean;
  onBack: () => void;
}

export function PatientChatScreen({ call, isOffline = false, onBack }: PatientChatScreenProps) {
  const { t } = useTranslation();
  return (
    <ChatView
      key={call.id}
      call={call}
      participant={PATIENT}
      title={t('chat.patientTitle')}
      subtitle={call.roomLabel}
      isOffline={isOffline}
      isVisible
      onBack={onBack}
    />
  );
}
