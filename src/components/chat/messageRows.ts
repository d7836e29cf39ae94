import { getReasonText } from '../../../domain/chat/translatedText';
import type { Call } from '../../../domain/model/call';
import type { Message } from '../../../domain/model/message';
import type { Chat, ChatParticipant } from '../../hooks/chat/useChat';
import type { PendingMessage } from '../../services/chat/pendingMessage';
import type { BubbleVariant } from './chatAppearance';

/** No message id can start with an underscore. */
export const REASON_ROW_ID = '_reason';

/** A stored message, or the written call reason in the form of one. */
export type DeliveredMessage = Message & { isLangDetected?: boolean };

export type MessageRow =
  | { kind: 'delivered'; message: DeliveredMessage; variant: BubbleVariant }
  | { kind: 'pending'; message: PendingMessage };

function buildReasonMessage(call: Call): DeliveredMessage | null {
  const reasonText = getReasonText(call);
  if (reasonText === null) return null;
  return {
    ...reasonText,
    id: REASON_ROW_ID,
    callId: call.id,
    senderKind: 'patient',
    staffId: null,
    staffName: null,
    quickReplyKey: null,
    voiceFileId: null,
    voiceSummary: null,
    createdAt: call.createdAt,
  };
}

function getVariant(message: Message, participant: ChatParticipant): BubbleVariant {
  if (message.senderKind !== participant.kind) return 'incoming';
  return message.senderKind === 'patient' || message.staffId === participant.id
    ? 'own'
    : 'colleague';
}

/** Oldest first: the written reason, the loaded messages, then whatever is still unsent. */
export function buildMessageRows(
  call: Call,
  chat: Pick<Chat, 'messages' | 'pendingMessages' | 'hasEarlierMessages'>,
  participant: ChatParticipant,
): MessageRow[] {
  const reason = chat.hasEarlierMessages ? null : buildReasonMessage(call);
  return [
    ...[...(reason ? [reason] : []), ...chat.messages].map((message): MessageRow => ({
      kind: 'delivered',
      message,
      variant: getVariant(message, participant),
    })),
    ...chat.pendingMessages.map((message): MessageRow => ({ kind: 'pending', message })),
  ];
}
