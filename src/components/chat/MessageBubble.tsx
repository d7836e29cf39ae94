import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { URGENT_QUICK_REPLY_KEY } from '../../../domain/chat/quickReplies';
import type { SenderKind } from '../../../domain/model/message';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import type { ChatRef } from '../../services/chat/chatRef';
import { useAppTheme } from '../../theme';
import { Bubble } from './Bubble';
import { getBubbleColors, type BubbleVariant } from './chatAppearance';
import { REASON_ROW_ID, type DeliveredMessage } from './messageRows';
import { MessageText } from './MessageText';
import { TranslatedText } from './TranslatedText';
import { VoicePlayer } from './VoicePlayer';

interface MessageBubbleProps {
  message: DeliveredMessage;
  variant: BubbleVariant;
  chatRef: ChatRef;
  readerKind: SenderKind;
}

function MessageBody({ message, variant, chatRef, readerKind }: MessageBubbleProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { text: color } = getBubbleColors(theme, variant);
  const { id, text, lang, translations, quickReplyKey, voiceFileId, voiceSummary } = message;

  if (quickReplyKey !== null) {
    const isIncomingUrgentReply =
      quickReplyKey === URGENT_QUICK_REPLY_KEY && variant === 'incoming';
    return (
      <MessageText
        readerKind={readerKind}
        isEmphasized={isIncomingUrgentReply}
        color={isIncomingUrgentReply ? theme.colors.emergency.text : color}
      >
        {t(`chat.quickReplies.${quickReplyKey}`)}
      </MessageText>
    );
  }
  if (voiceFileId !== null && voiceSummary !== null) {
    return (
      <VoicePlayer
        source={{ chatRef, voiceFileId }}
        summary={voiceSummary}
        readerKind={readerKind}
        variant={variant}
      />
    );
  }
  if (text === null || variant === 'own')
    return (
      <MessageText readerKind={readerKind} color={color}>
        {text}
      </MessageText>
    );
  return (
    <TranslatedText
      // The list recycles rows, and "Show original" must not carry over to another message.
      key={id}
      source={{ text, lang, translations, isLangDetected: message.isLangDetected ?? true }}
      chatRef={chatRef}
      messageId={id === REASON_ROW_ID ? null : id}
      readerKind={readerKind}
    />
  );
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, variant, readerKind } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwn = variant === 'own';
  return (
    <Bubble
      variant={variant}
      readerKind={readerKind}
      senderName={isOwn ? null : message.staffName}
      note={formatDate(message.createdAt, 'time', language)}
      noteIcon={isOwn ? Check : undefined}
      noteLabel={t('chat.delivery.sent')}
    >
      <MessageBody {...props} />
    </Bubble>
  );
});
