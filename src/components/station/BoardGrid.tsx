import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { createThemedStyles, useFontScale } from '../../theme';
import {
  isHelpRequest,
  mergeByPriority,
  REQUEST_LIST_PROPS,
  type OpenRequest,
} from '../calls/requestList';
import { RecyclingList } from '../common/RecyclingList';
import { useSheetClosing } from '../common/useSheetClosing';
import { BoardCallCard, BoardTestCard } from './BoardCallCard';
import { BoardHelpCard } from './BoardHelpCard';
import { describeRinging } from './boardLabels';
import { arrangeRequests, type BoardLine, type CardSize } from './boardLayout';
import { OffScreenButton } from './OffScreenButton';

/** With less of a card on screen, its room or its button is cut off. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };

/** FlashList ignores the height of its own header in what it reports as visible before a scroll. */
const HEADER_LINE: BoardLine = { key: 'header', size: 'row', columnCount: 1, requests: [] };

interface BoardGridProps {
  board: Board;
  roster: ShiftRoster;
  selectedCallId: string | null;
  onOpenCall: (callId: string) => void;
  /** These scroll with the cards. */
  header?: ReactElement;
  footer: ReactElement;
}

export function BoardGrid({
  board,
  roster,
  selectedCallId,
  onOpenCall,
  header,
  footer,
}: BoardGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = Math.max(1, useFontScale());
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>();
  const listRef = useRef<FlashListRef<BoardLine>>(null);
  const showsDepartment = board.departments.length > 1;
  const requestLines = arrangeRequests(
    [...mergeByPriority(board.visibleCalls, board.helpRequests), ...board.testCalls],
    { width: width / fontScale, height: height / fontScale },
  );
  const lines = header ? [HEADER_LINE, ...requestLines] : requestLines;
  const hiddenLines = lines.filter(
    (line, index) => line !== HEADER_LINE && visibleIndexes?.includes(index) === false,
  );
  const [firstHiddenLine] = hiddenLines;

  useSheetClosing(() => listRef.current?.scrollToOffset({ offset: 0 }));
  useEffect(() => {
    if (board.alarmId !== null) listRef.current?.scrollToOffset({ offset: 0 });
  }, [board.alarmId]);

  function renderCard(request: OpenRequest, size: CardSize) {
    const sharedProps = { size, showsDepartment };
    if (isHelpRequest(request)) {
      return <BoardHelpCard {...sharedProps} request={request} colleagues={roster.colleagues} />;
    }
    if (isTestCall(request)) return <BoardTestCard call={request} />;
    return (
      <BoardCallCard
        {...sharedProps}
        call={request}
        ringingText={describeRinging(t, request, roster.colleagues, roster.offlineStaffIds)}
        isSelected={request.id === selectedCallId}
        onOpen={onOpenCall}
      />
    );
  }

  function renderLine({ requests, size, columnCount }: BoardLine) {
    return (
      <View style={styles.line}>
        {requests.map((request) => (
          <View key={request.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {renderCard(request, size)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      testID="board-grid"
      style={styles.grid}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <View style={styles.bleed}>
        <RecyclingList
          ref={listRef}
          data={lines}
          keyExtractor={({ key }) => key}
          getItemType={(line) => (line === HEADER_LINE ? line.key : line.size)}
          maintainVisibleContentPosition={REQUEST_LIST_PROPS.maintainVisibleContentPosition}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleIndexes(viewableItems.map(({ index }) => index))
          }
          ListFooterComponent={footer}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (header && item === HEADER_LINE ? header : renderLine(item))}
        />
      </View>
      {firstHiddenLine && (
        <OffScreenButton
          requests={hiddenLines.flatMap((line) => line.requests)}
          onPress={() => listRef.current?.scrollToItem({ item: firstHiddenLine, animated: true })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // Cells pad themselves, and the negative margin lines the outer cards up with the header.
  grid: { flex: 1, marginHorizontal: -spacing.md / 2 },
  // The list reaches a phone's edges, so that the filters in its header can scroll to them.
  bleed: { flex: 1, marginHorizontal: spacing.md / 2 - spacing.xl },
  content: { paddingBottom: spacing.lg, paddingHorizontal: spacing.xl - spacing.md / 2 },
  line: { flexDirection: 'row' },
  cell: { padding: spacing.md / 2 },
}));
