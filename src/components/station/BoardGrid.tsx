import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Board } from '../../hooks/station/useBoard';
import { createThemedStyles, useFontScale } from '../../theme';
import {
  isHelpRequest,
  mergeByPriority,
  REQUEST_LIST_PROPS,
  type OpenRequest,
} from '../calls/requestList';
import { RecyclingList } from '../common/RecyclingList';
import { BoardCallCard } from './BoardCallCard';
import { BoardEmptyState } from './BoardEmptyState';
import { BoardHelpCard } from './BoardHelpCard';

/** Fits a seven-character room label and a reason beside its timer. */
const MIN_COLUMN_WIDTH = 300;

interface BoardGridProps {
  board: Board;
  selectedCallId: string | null;
  onOpenCall: (callId: string) => void;
  /** These scroll with the cards. */
  header?: ReactElement;
  footer?: ReactElement;
}

export function BoardGrid({ board, selectedCallId, onOpenCall, header, footer }: BoardGridProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [width, setWidth] = useState(0);
  const listRef = useRef<FlashListRef<OpenRequest>>(null);
  const items = mergeByPriority(board.visibleCalls, board.helpRequests);
  const showsDepartment = board.departments.length > 1;
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))));

  useEffect(() => {
    if (board.alarmId !== null) listRef.current?.scrollToOffset({ offset: 0 });
  }, [board.alarmId]);

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {items.length === 0 ? (
        <BoardEmptyState board={board} header={header} />
      ) : (
        <RecyclingList
          // FlashList 2.0 keeps the old row heights when `numColumns` changes.
          key={columnCount}
          ref={listRef}
          data={items}
          numColumns={columnCount}
          {...REQUEST_LIST_PROPS}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              {isHelpRequest(item) ? (
                <BoardHelpCard request={item} showsDepartment={showsDepartment} />
              ) : (
                <BoardCallCard
                  call={item}
                  showsDepartment={showsDepartment}
                  isSelected={item.id === selectedCallId}
                  onOpen={onOpenCall}
                />
              )}
            </View>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // Cells pad themselves, and the negative margin lines the outer cards up with the header.
  grid: { flex: 1, marginHorizontal: -spacing.sm },
  content: { paddingBottom: spacing.lg },
  cell: { flexGrow: 1, padding: spacing.sm },
}));
