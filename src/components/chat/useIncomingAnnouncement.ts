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

  const latest = chat.messages.filter(({ senderKind }) => senderKind !== readerKind).at(-1);
  const latestId = latest?.id ?? null;
  const announcement = latest ? t('chat.newMessage', { text: describeMessage(latest) }) : null;
  const isReady = chat.status === 'ready';
  const knownIdRef = useRef<string | null | undefined>(undefined);

  useEffect(() => {
    if (!isReady) return;
    if (knownIdRef.current === undefined) knownIdRef.current = latestId;
    if (announcement !== null && latestId !== knownIdRef.current) announceMessage(announcement);
  }, [announcement, isReady, latestId]);
}
