import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { isCallOpen } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Message, SenderKind } from '../../../domain/model/message';
import { useLanguage } from '../../i18n/useLanguage';
import type { ChatCache } from '../../services/chat/chatCache';
import { buildMessageQuery, type ChatRef } from '../../services/chat/chatRef';
import type { Outbox } from '../../services/chat/Outbox';
import { isUrgentReply, type MessageDraft } from '../../services/chat/pendingMessage';
import { markChatRead } from '../../services/chat/readMarkers';
import { useIsAppInBackground } from '../useIsAppInBackground';
import { useLiveQuery } from '../useLiveData';
import { useCachedChat } from './useCachedChat';

export const MESSAGE_PAGE_SIZE = 50;

export interface ChatParticipant {
  kind: SenderKind;
  /** The `senderId` of this participant's messages in `outbox`. */
  id: string;
  outbox: Outbox;
  cache: ChatCache;
  /** Receives the message id of each queued "I can't breathe" reply. */
  onUrgentReply?: (messageId: string) => void;
}

/** The latest messages, oldest first. Cached ones, or the previous page, show while they load. */
function useMessagePages(call: Call, chatRef: ChatRef, cache: ChatCache) {
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const query = useLiveQuery(buildMessageQuery(chatRef, limit), chatRef.identity);
  const [loadedPage, setLoadedPage] = useState<{ data: Message[]; limit: number } | null>(null);
  if (query.status === 'ready' && query.data !== loadedPage?.data) {
    setLoadedPage({ data: query.data, limit });
  }

  useEffect(() => {
    if (loadedPage) void cache.saveChat(call, loadedPage.data.slice(0, MESSAGE_PAGE_SIZE));
  }, [cache, call, loadedPage]);
  const cachedChat = useCachedChat(cache, call.id, query);
  const newestMessages = loadedPage?.data ?? cachedChat?.messages;

  return {
    status: query.status,
    messages: useMemo(() => [...(newestMessages ?? [])].reverse(), [newestMessages]),
    hasEarlierMessages: newestMessages?.length === (loadedPage?.limit ?? MESSAGE_PAGE_SIZE),
    loadEarlierMessages: () => setLimit(limit + MESSAGE_PAGE_SIZE),
    reloadMessages: query.retry,
  };
}

export function useChat(call: Call, participant: ChatParticipant, isVisible: boolean) {
  const { kind, id: participantId, outbox, cache, onUrgentReply } = participant;
  const language = useLanguage();
  const chatRef = useMemo<ChatRef>(
    () => ({
      hospitalId: call.hospitalId,
      callId: call.id,
      identity: kind === 'patient' ? 'patient' : 'member',
    }),
    [call.hospitalId, call.id, kind],
  );
  const pages = useMessagePages(call, chatRef, cache);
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

  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const isInBackground = useIsAppInBackground();
  const isLatestShown = isVisible && !isInBackground && !isScrolledUp && status === 'ready';
  useEffect(() => {
    if (isLatestShown) void markChatRead(call, kind);
  }, [call, isLatestShown, kind]);

  const isOpen = isCallOpen(call);
  useEffect(() => {
    if (!isOpen) outbox.failDraftText(call, language);
  }, [call, isOpen, language, outbox]);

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
    if (isUrgentReply(draft)) onUrgentReply?.(messageId);
  }

  return { ...pages, chatRef, pendingMessages, sendMessage, isScrolledUp, setIsScrolledUp };
}

export type Chat = ReturnType<typeof useChat>;
