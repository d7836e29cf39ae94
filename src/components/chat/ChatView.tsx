import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { isCallOpen } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { useChat, type Chat, type ChatParticipant } from '../../hooks/chat/useChat';
import { createThemedStyles } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { ScreenLayout } from '../common/ScreenLayout';
import { READER_SIZES } from './chatAppearance';
import { ChatBanner } from './ChatBanner';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { buildMessageRows } from './messageRows';
import { QuickReplies } from './QuickReplies';
import { useIncomingAnnouncement } from './useIncomingAnnouncement';

interface ChatPartProps {
  call: Call;
  chat: Chat;
  participant: ChatParticipant;
}

function ChatContent({ call, chat, participant }: ChatPartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = buildMessageRows(call, chat, participant);
  const isFirstLoad = chat.status === 'loading' && chat.messages.length === 0;

  if (isFirstLoad && chat.pendingMessages.length === 0)
    return (
      <View style={styles.loading}>
        <LoadingState />
      </View>
    );
  if (rows.length > 0)
    return <MessageList call={call} rows={rows} chat={chat} participant={participant} />;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {chat.status === 'error' ? (
        <ErrorState size={READER_SIZES[participant.kind].control} onRetry={chat.reloadMessages} />
      ) : (
        <EmptyState
          icon={MessagesSquare}
          title={t('chat.empty.title')}
          message={isCallOpen(call) ? t(`chat.empty.${participant.kind}`) : undefined}
        />
      )}
    </ScrollView>
  );
}

function ChatComposer({ call, chat, participant }: ChatPartProps) {
  const { outbox } = participant;
  const text = useStore(outbox.store, ({ draftTexts }) => draftTexts[call.id] ?? '');
  const setText = (nextText: string) => outbox.setDraftText(call.id, nextText);

  function sendText() {
    if (text.trim() === '') return;
    chat.sendMessage({ kind: 'text', text: text.trim() });
    setText('');
  }

  return (
    <Composer
      senderKind={participant.kind}
      text={text}
      onChangeText={setText}
      onSendText={sendText}
      onSendRecording={(recording) =>
        chat.sendMessage({ kind: 'voice', recording, isCallReason: false })
      }
      quickReplies={
        <QuickReplies
          senderKind={participant.kind}
          onSelect={(key) => chat.sendMessage({ kind: 'quick_reply', key })}
        />
      }
    />
  );
}

interface ChatViewProps {
  call: Call;
  participant: ChatParticipant;
  title: string;
  subtitle: string | null;
  trailing?: ReactNode;
  isOffline: boolean;
  /** Messages count as read only while this is true. */
  isVisible: boolean;
  onBack: () => void;
}

/** A call's chat, for either side. Give it `call.id` as its key. */
export function ChatView({
  call,
  participant,
  isOffline,
  isVisible,
  ...headerProps
}: ChatViewProps) {
  const styles = useStyles();
  const chat = useChat(call, participant, isVisible);
  useIncomingAnnouncement(chat, participant.kind);
  const partProps = { call, chat, participant };
  return (
    <ScreenLayout
      {...headerProps}
      audience={participant.kind}
      scrollable={false}
      padded={false}
      contentStyle={styles.content}
      footer={
        <>
          <ChatBanner {...partProps} isOffline={isOffline} />
          {isCallOpen(call) && <ChatComposer {...partProps} />}
        </>
      }
    >
      <ChatContent {...partProps} />
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  // Messages scroll under this line.
  content: { paddingTop: 0, borderTopWidth: sizes.border, borderTopColor: colors.border },
  loading: { padding: spacing.xl },
  state: { flexGrow: 1, paddingHorizontal: spacing.lg },
}));
