import type { CallReason } from '../../domain/calls/callCards';
import { getReasonText, type TranslatableText } from '../../domain/chat/translatedText';
import type { Call } from '../../domain/model/call';
import { messageSchema, type Message } from '../../domain/model/message';
import { getHospitalPath } from '../services/firebase/paths';
import type { QuerySpec } from '../services/firebase/types';
import { useLiveQuery } from './useLiveData';

function buildMessageQuery({ hospitalId, id }: Call, messageId: string): QuerySpec<Message> {
  return {
    path: getHospitalPath(hospitalId, 'calls', id, 'messages'),
    schema: messageSchema,
    where: [['id', '==', messageId]],
  };
}

/** The inputs of `useTranslatedText` for a written reason. An added one is translated as a message. */
export function useReasonText(call: Call, { messageId, text }: CallReason) {
  const messages = useLiveQuery(messageId === null ? null : buildMessageQuery(call, messageId));
  const { lang = call.patientLang, translations = {} } = messages.data?.[0] ?? {};
  const addedText: TranslatableText = {
    text: text ?? '',
    lang,
    isLangDetected: true,
    translations,
  };
  return {
    source: (messageId === null && getReasonText(call)) || addedText,
    chatRef: { hospitalId: call.hospitalId, callId: call.id, identity: 'member' } as const,
    messageId,
  };
}
