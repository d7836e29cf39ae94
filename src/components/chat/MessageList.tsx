import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat, ChatParticipant } from '../../hooks/chat/useChat';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Button } from '../common/Button';
import { RecyclingList } from '../common/RecyclingList';
import { READER_SIZES } from './chatAppearance';
import { MessageBubble } from './MessageBubble';
import type { MessageRow } from './messageRows';
import { PendingBubble } from './PendingBubble';

/** Follows new messages unless the reader has scrolled up by more than a fifth of the list. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  rows: MessageRow[];
  chat: Chat;
  participant: ChatParticipant;
}

export function MessageList({ rows, chat, participant }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const scrollToLatest = () => listRef.current?.scrollToEnd({ animated: false });

  const lastPendingId = chat.pendingMessages.at(-1)?.id;
  useEffect(() => {
    if (lastPendingId !== undefined) scrollToLatest();
  }, [lastPendingId]);

  return (
    // The keyboard or a banner changes the list's height.
    <View style={styles.list} onLayout={scrollToLatest}>
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        role="region"
        aria-label={t('chat.messages')}
        tabIndex={0}
        ListHeaderComponent={
          chat.hasEarlierMessages ? (
            <Button
              variant="text"
              size={READER_SIZES[participant.kind].control}
              label={t('chat.showEarlier')}
              loading={chat.status === 'loading'}
              onPress={chat.loadEarlierMessages}
            />
          ) : null
        }
        renderItem={({ item: row }) => (
          <View style={[styles.row, !isPhone && styles.wideRow]}>
            {row.kind === 'pending' ? (
              <PendingBubble message={row.message} participant={participant} />
            ) : (
              <MessageBubble
                message={row.message}
                variant={row.variant}
                chatRef={chat.chatRef}
                readerKind={participant.kind}
              />
            )}
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  wideRow: { paddingHorizontal: spacing.xxxl },
}));
