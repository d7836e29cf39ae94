import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { Call } from '../../../domain/model/call';
import type { Chat, ChatParticipant } from '../../hooks/chat/useChat';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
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
  call: Call;
  rows: MessageRow[];
  chat: Chat;
  participant: ChatParticipant;
}

export function MessageList({ call, rows, chat, participant }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const scrollToLatest = () => listRef.current?.scrollToEnd({ animated: false });

  const unreadCount = useUnreadMessageCount(call, participant.kind);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const hiddenHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const threshold = layoutMeasurement.height * SCROLL_ANCHORING.autoscrollToBottomThreshold;
    chat.setIsScrolledUp(hiddenHeight > threshold);
  }

  const lastPendingId = chat.pendingMessages.at(-1)?.id;
  useEffect(() => {
    if (lastPendingId !== undefined) scrollToLatest();
  }, [lastPendingId]);

  return (
    // The keyboard or a banner changes the list's height.
    <View style={styles.list} onLayout={() => chat.isScrolledUp || scrollToLatest()}>
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        role="region"
        aria-label={t('chat.messages')}
        tabIndex={0}
        ListHeaderComponent={
          chat.hasEarlierMessages ? (
            <Button
              variant="outline"
              size={READER_SIZES[participant.kind].control}
              label={t('chat.showEarlier')}
              loading={chat.status === 'loading'}
              onPress={chat.loadEarlierMessages}
              style={styles.earlierButton}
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
      {chat.isScrolledUp && unreadCount > 0 && (
        <Button
          size={READER_SIZES[participant.kind].control}
          variant="primaryTint"
          icon={ArrowDown}
          label={t('chat.unreadMarker', { unreadCount })}
          onPress={scrollToLatest}
          style={styles.unreadMarker}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  list: { flex: 1 },
  earlierButton: { alignSelf: 'center', maxWidth: '100%', marginBottom: spacing.sm },
  unreadMarker: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radii.full,
    borderColor: colors.primary.text,
    boxShadow: shadows.card,
  },
  row: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  wideRow: { paddingHorizontal: spacing.xxxl },
}));
