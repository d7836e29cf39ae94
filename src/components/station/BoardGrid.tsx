import type { FlashListRef } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { Board } from '../../hooks/station/useBoard';
import { createThemedStyles } from '../../theme';
import { BoardCallCard } from './BoardCallCard';
import { BoardEmptyState } from './BoardEmptyState';
import { BoardHelpCard } from './BoardHelpCard';
import { RecyclingList } from '../common/RecyclingList';

/** Fits a seven-character room label and a reason beside its timer. */
const MIN_COLUMN_WIDTH = 300;

/** The list would otherwise hold its scroll position and push a new emergency out of view. */
const CONTENT_POSITION = { disabled: true };

interface BoardGridProps {
  board: Board;
  selectedCallId: string | null;
  onOpenCall: (callId: string) => void;
  /** These scroll with the cards. */
  header?: ReactElement;
  footer?: ReactElement;
}

type BoardItem = Call | HelpRequest;

function isHelpRequest(item: BoardItem): item is HelpRequest {
  return 'level' in item;
}

export function BoardGrid({ board, selectedCallId, onOpenCall, header, footer }: BoardGridProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const listRef = useRef<FlashListRef<BoardItem>>(null);
  const [urgentCalls, regularCalls] = partition(board.visibleCalls, isCallUrgent);
  const items = [...urgentCalls, ...board.helpRequests, ...regularCalls];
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
          keyExtractor={(item) => item.id}
          getItemType={(item) => (isHelpRequest(item) ? 'help' : 'call')}
          maintainVisibleContentPosition={CONTENT_POSITION}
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
