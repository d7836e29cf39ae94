import type { CallReason } from '../../domain/calls/callCards';
import { getReasonText, type TranslatableText } from '../../domain/chat/translatedText';
import type { Call } from '../../domain/model/call';
import { buildSingleMessageQuery, type ChatRef } from '../services/chat/chatRef';
import { useLiveQuery } from './useLiveData';

/** The inputs of `useTranslatedText` for a written reason. An added one is translated as a message. */
export function useReasonText(call: Call, { messageId, text }: CallReason) {
  const chatRef: ChatRef = { hospitalId: call.hospitalId, callId: call.id, identity: 'member' };
  const messages = useLiveQuery(
    messageId === null ? null : buildSingleMessageQuery(chatRef, messageId),
  );
  const { lang = call.patientLang, translations = {} } = messages.data?.[0] ?? {};
  const addedText: TranslatableText = {
    text: text ?? '',
    lang,
    isLangDetected: true,
    translations,
  };
  return {
    source: (messageId === null && getReasonText(call)) || addedText,
    chatRef,
    messageId,
  };
}
