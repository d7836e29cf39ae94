import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { patientOutbox } from '../../services/chat/patientOutbox';
import { isUrgentReply, type PendingMessage } from '../../services/chat/pendingMessage';
import type { CallDraft } from '../../services/patient/roomState';
import { Banner } from '../common/Banner';
import { describeDraft } from './describeDraft';

export interface PatientUnsentMessageProps {
  /** The room's open call and its previous one. */
  callIds: string[];
  onCall: (draft: CallDraft) => void;
}

/** The patient's oldest message that failed. Mounting it resumes the messages of an earlier start. */
export function PatientUnsentMessage({ callIds, onCall }: PatientUnsentMessageProps) {
  const { t } = useTranslation();
  useEffect(() => void patientOutbox.resume(), []);
  // The room's queue also sends an urgent reply, as an emergency if the call has closed.
  const message = useStore(patientOutbox.store, ({ messages }) =>
    messages.find(
      ({ status, callId, draft }) =>
        status === 'failed' && callIds.includes(callId) && !isUrgentReply(draft),
    ),
  );
  if (!message) return null;

  function sendAsCall({ id, draft }: PendingMessage) {
    patientOutbox.detach(id);
    const recording = draft.kind === 'voice' ? draft.recording : null;
    const text = recording ? null : describeDraft(t, draft);
    onCall({ type: 'regular', reasonKey: 'other', text, recording });
  }

  const text = describeDraft(t, message.draft);
  const hasCallEnded = message.errorCode === 'call_closed';
  return (
    <Banner
      size="large"
      tone="warning"
      icon={MessageSquareX}
      title={t('chat.unsent.title')}
      message={hasCallEnded ? t('chat.unsent.callEnded', { text }) : text}
      action={
        hasCallEnded
          ? { label: t('chat.unsent.call'), onPress: () => sendAsCall(message) }
          : { label: t('common.retry'), onPress: () => patientOutbox.retry(message.id) }
      }
      secondaryAction={{
        label: t('common.delete'),
        onPress: () => patientOutbox.remove(message.id),
      }}
    />
  );
}
