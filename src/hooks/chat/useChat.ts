import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { URGENT_QUICK_REPLY_KEY } from '../../../domain/chat/quickReplies';
import type { Call } from '../../../domain/model/call';
import type { Message, SenderKind } from '../../../domain/model/message';
import { useLanguage } from '../../i18n/useLanguage';
import { buildMessageQuery, type ChatRef } from '../../services/chat/chatRef';
import type { Outbox } from '../../services/chat/Outbox';
import type { MessageDraft } from '../../services/chat/pendingMessage';
import { markChatRead } from '../../services/chat/readMarkers';
import { useLiveQuery } from '../useLiveData';

export const MESSAGE_PAGE_SIZE = 50;

export interface ChatParticipant {
  kind: SenderKind;
  /** The `senderId` of this participant's messages in `outbox`. */
  id: string;
  outbox: Outbox;
  /** Receives the message id of each queued "I can't breathe" reply. */
  onUrgentReply?: (messageId: string) => void;
}

/** The latest messages, oldest first. They stay on screen while a longer page loads. */
function useMessagePages(chatRef: ChatRef) {
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const query = useLiveQuery(buildMessageQuery(chatRef, limit), chatRef.identity);
  const [loadedPage, setLoadedPage] = useState<{ data: Message[]; limit: number } | null>(null);
  if (query.status === 'ready' && query.data !== loadedPage?.data) {
    setLoadedPage({ data: query.data, limit });
  }
  return {
    status: query.status,
    messages: useMemo(() => [...(loadedPage?.data ?? [])].reverse(), [loadedPage]),
    hasEarlierMessages: loadedPage !== null && loadedPage.data.length === loadedPage.limit,
    loadEarlierMessages: () => setLimit(limit + MESSAGE_PAGE_SIZE),
    reloadMessages: query.retry,
  };
}

export function useChat(call: Call, participant: ChatParticipant, isVisible: boolean) {
  const { kind, id: participantId, outbox, onUrgentReply } = participant;
  const language = useLanguage();
  const chatRef = useMemo<ChatRef>(
    () => ({
      hospitalId: call.hospitalId,
      callId: call.id,
      identity: kind === 'patient' ? 'patient' : 'member',
    }),
    [call.hospitalId, call.id, kind],
  );
  const pages = useMessagePages(chatRef);
  const { messages, status } = pages;

  const outboxMessages = useStore(outbox.store, (state) => state.messages);
  const isDelivered = (messageId: string) => messages.some(({ id }) => id === messageId);
  const pendingMessages = outboxMessages.filter(
    ({ id, callId, senderId }) =>
      callId === call.id && senderId === participantId && !isDelivered(id),
  );

  useEffect(() => void outbox.resume(), [outbox]);

  useEffect(() => {
    const deliveredIds = new Set(messages.map(({ id }) => id));
    for (const { id } of outboxMessages) if (deliveredIds.has(id)) outbox.remove(id);
  }, [messages, outbox, outboxMessages]);

  useEffect(() => {
    if (isVisible && status === 'ready') void markChatRead(call, kind);
  }, [call, isVisible, kind, status]);

  function sendMessage(draft: MessageDraft) {
    const isDuplicateReply = pendingMessages.some(
      (pending) =>
        pending.status !== 'failed' &&
        pending.draft.kind === 'quick_reply' &&
        draft.kind === 'quick_reply' &&
        pending.draft.key === draft.key,
    );
    if (isDuplicateReply) return;
    const messageId = outbox.enqueue(call, draft, language);
    if (draft.kind === 'quick_reply' && draft.key === URGENT_QUICK_REPLY_KEY)
      onUrgentReply?.(messageId);
  }

  return { ...pages, chatRef, pendingMessages, sendMessage };
}

export type Chat = ReturnType<typeof useChat>;
