import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message, SenderKind } from '../../../domain/model/message';
import type { Chat } from '../../hooks/chat/useChat';
import { useLanguage } from '../../i18n/useLanguage';
import { announceMessage } from '../../services/feedback/announce';

/** Has a screen reader speak a message that arrives while the chat is open, and its translation. */
export function useIncomingAnnouncement(chat: Chat, readerKind: SenderKind): void {
  const { t } = useTranslation();
  const language = useLanguage();

  function describeMessage({ quickReplyKey, translations, text }: Message): string {
    if (quickReplyKey !== null) return t(`chat.quickReplies.${quickReplyKey}`);
    return translations[language] ?? text ?? t('chat.voice.message');
  }

  const latestMessage = chat.messages.filter(({ senderKind }) => senderKind !== readerKind).at(-1);
  const latestId = latestMessage?.id ?? null;
  const announcement = latestMessage
    ? t('chat.newMessage', { text: describeMessage(latestMessage) })
    : null;
  const isReady = chat.status === 'ready';
  const previousIdRef = useRef<string | null | undefined>(undefined);

  useEffect(() => {
    if (!isReady) return;
    if (previousIdRef.current === undefined) previousIdRef.current = latestId;
    if (announcement !== null && latestId !== previousIdRef.current) announceMessage(announcement);
  }, [announcement, isReady, latestId]);
}
