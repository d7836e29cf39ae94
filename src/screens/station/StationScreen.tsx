import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SharedPostReadinessBanner } from '../../components/alerts/ReadinessBanner';
import { SoundBlockedBanner } from '../../components/alerts/SoundBlockedBanner';
import { CallDetail } from '../../components/calls/CallDetail';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { BoardFilterBar } from '../../components/station/BoardFilterBar';
import { BoardGrid } from '../../components/station/BoardGrid';
import {
  BoardClock,
  ConnectionPill,
  RosterChip,
  SoundChip,
} from '../../components/station/BoardIndicators';
import { BoardMenu } from '../../components/station/BoardMenu';
import { BoardWarnings } from '../../components/station/BoardWarnings';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { DepartmentFilterSheet } from '../../components/station/DepartmentFilterSheet';
import { ShiftRosterPanel, ShiftRosterSheet } from '../../components/station/ShiftRosterPanel';
import { useBoard } from '../../hooks/station/useBoard';
import { useShiftRoster } from '../../hooks/station/useShiftRoster';
import { useServiceHealth } from '../../hooks/useServiceHealth';
import { useMemberSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { createThemedStyles, useIsStackedLayout, useLayoutSize } from '../../theme';

/** Two columns of cards beside the roster, which a tablet in landscape has. */
const MIN_WIDTH_FOR_ROSTER = 1000;
/** In a narrower header, the clock would make the indicators wrap whenever the board rings. */
const MIN_WIDTH_FOR_CLOCK = 900;
/** In a lower window, such as a phone in landscape, pinned filters would leave no room for cards. */
const MIN_HEIGHT_FOR_PINNED_CONTROLS = 600;
const DETAIL_PANEL_WIDTH = 400;

export function StationScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const session = useMemberSession();
  const { width, height } = useWindowDimensions();
  const isPhone = useLayoutSize() === 'phone';
  // In very large text, whatever is pinned above the cards would fill a phone's screen.
  const isStacked = useIsStackedLayout();
  const [selectedCallId, setSelectedCallId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'departments' | 'roster' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const board = useBoard();
  const health = useServiceHealth();
  const roster = useShiftRoster(board);

  const openCall = useCallback(
    (callId: string) =>
      isPhone ? navigation.navigate('CallDetail', { callId }) : setSelectedCallId(callId),
    [isPhone, navigation],
  );

  const detailCallId = isPhone ? null : selectedCallId;
  const hasDepartments = board.departments.length > 0;
  const hasRosterPanel = hasDepartments && width >= MIN_WIDTH_FOR_ROSTER && detailCallId === null;
  const hasPinnedControls = !isPhone && height >= MIN_HEIGHT_FOR_PINNED_CONTROLS;
  const hasIndicatorsInHeader = !isPhone && detailCallId === null;
  const names = board.selectedDepartments.map(({ name }) => name);
  const hasNamesInTitle = hasDepartments && names.length <= (hasRosterPanel ? 2 : 1);
  // Where the controls scroll with the cards, warnings must not push an emergency off the screen.
  const hasWarningsBelowCards = !hasPinnedControls && board.alarmId !== null;

  const indicators = (
    <>
      {/* On a phone the pill would repeat the banner just above it, and cost a row. */}
      {!(isPhone && health.status === 'failing') && <ConnectionPill board={board} />}
      <SoundChip />
      {hasDepartments && !hasRosterPanel && (
        <RosterChip roster={roster} onPress={() => setOpenSheet('roster')} />
      )}
    </>
  );
  const deliveryBanners = (
    <>
      <ConnectionBanner />
      <SoundBlockedBanner />
      {session.status === 'sharedPost' && <SharedPostReadinessBanner />}
    </>
  );
  const warnings = <BoardWarnings board={board} roster={roster} />;
  const controlsStyle = [styles.controls, !hasPinnedControls && styles.scrollingControls];
  const controls = (
    <View style={controlsStyle}>
      {isStacked && deliveryBanners}
      {!hasIndicatorsInHeader && <View style={styles.indicators}>{indicators}</View>}
      {!hasWarningsBelowCards && warnings}
      {hasDepartments && (
        <BoardFilterBar board={board} onOpenDepartments={() => setOpenSheet('departments')} />
      )}
    </View>
  );

  return (
    <View style={styles.columns}>
      <ScreenLayout
        testID="station-board"
        title={hasNamesInTitle ? names.join(', ') : t('station.title')}
        titleSize={isPhone && session.status === 'sharedPost' ? 'small' : 'large'}
        subtitle={session.status === 'sharedPost' && !isStacked ? session.device.name : undefined}
        trailing={
          <>
            {hasIndicatorsInHeader && indicators}
            {hasIndicatorsInHeader && width >= MIN_WIDTH_FOR_CLOCK && <BoardClock />}
            <BoardMenu />
          </>
        }
        scrollable={false}
        maxWidth="full"
        hasTabBar={session.status === 'staff'}
        contentStyle={styles.content}
      >
        {!isStacked && deliveryBanners}
        {hasPinnedControls && controls}
        <View style={styles.body}>
          <BoardGrid
            board={board}
            selectedCallId={detailCallId}
            onOpenCall={openCall}
            header={hasPinnedControls ? undefined : controls}
            footer={
              hasWarningsBelowCards ? <View style={controlsStyle}>{warnings}</View> : undefined
            }
          />
          {hasRosterPanel && <ShiftRosterPanel roster={roster} />}
        </View>
      </ScreenLayout>
      {detailCallId !== null && (
        <View style={styles.detailPanel}>
          <CallDetail
            key={detailCallId}
            callId={detailCallId}
            presentation="panel"
            onClose={() => setSelectedCallId(null)}
          />
        </View>
      )}
      {openSheet === 'departments' && <DepartmentFilterSheet board={board} onClose={closeSheet} />}
      {openSheet === 'roster' && <ShiftRosterSheet roster={roster} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  columns: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { gap: spacing.sm },
  controls: { gap: spacing.sm },
  scrollingControls: { paddingHorizontal: spacing.sm },
  indicators: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  body: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  detailPanel: {
    width: DETAIL_PANEL_WIDTH,
    borderStartWidth: sizes.border,
    borderColor: colors.border,
  },
}));
