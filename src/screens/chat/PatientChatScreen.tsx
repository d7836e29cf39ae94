import { useTranslation } from 'react-i18next';

import type { Call } from '../../../domain/model/call';
import { ChatView } from '../../components/chat/ChatView';
import { LanguageSheetButton } from '../../components/patient/LanguageSheetButton';
import { useCachedChat } from '../../hooks/chat/useCachedChat';
import { useLiveDocument } from '../../hooks/useLiveData';
import { buildCallRef } from '../../services/calls/openCallQueries';
import {
  PATIENT_SENDER_ID,
  patientChatCache,
  patientOutbox,
} from '../../services/chat/patientOutbox';
import type { CallReference } from '../../services/patient/roomState';
import { UnloadedChatView } from './UnloadedChatView';

export interface PatientChatScreenProps {
  callReference: CallReference;
  /** Null after a restart, until the room's session has received the call. */
  knownCall: Call | null;
  isOffline?: boolean;
  /** The server raises the reply's urgent alert with `messageId` as its idempotency key. */
  onUrgentReply?: (messageId: string) => void;
  onBack: () => void;
}

export function PatientChatScreen({
  callReference: { hospitalId, callId },
  knownCall,
  isOffline = false,
  onUrgentReply,
  onBack,
}: PatientChatScreenProps) {
  const { t } = useTranslation();
  const liveCall = useLiveDocument(buildCallRef(hospitalId, callId), 'patient');
  const cachedChat = useCachedChat(patientChatCache, callId, liveCall);
  const call = liveCall.data ?? knownCall ?? cachedChat?.call;
  if (!call) return <UnloadedChatView liveCall={liveCall} readerKind="patient" onBack={onBack} />;

  return (
    <ChatView
      key={call.id}
      call={call}
      participant={{
        kind: 'patient',
        id: PATIENT_SENDER_ID,
        outbox: patientOutbox,
        cache: patientChatCache,
        onUrgentReply,
      }}
      title={t('chat.patientTitle')}
      subtitle={call.roomLabel}
      trailing={<LanguageSheetButton />}
      isOffline={isOffline}
      isVisible
      onBack={onBack}
    />
  );
}
