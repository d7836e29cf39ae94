import BedDouble from 'lucide-react-native/icons/bed-double';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { SharedPostReadinessBanner } from '../../components/alerts/ReadinessBanner';
import { SoundBlockedBanner } from '../../components/alerts/SoundBlockedBanner';
import { CallDetail } from '../../components/calls/CallDetail';
import { Chip } from '../../components/common/Chip';
import { ChipScroller } from '../../components/common/ChipScroller';
import { IconButton } from '../../components/common/IconButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useSheetClosing } from '../../components/common/useSheetClosing';
import { BoardFilterBar } from '../../components/station/BoardFilterBar';
import { BoardGrid } from '../../components/station/BoardGrid';
import {
  BoardClock,
  ConnectionPill,
  RosterChip,
  SoundChip,
} from '../../components/station/BoardIndicators';
import { NoticeButton, useBoardNotices } from '../../components/station/BoardNotices';
import { BoardSheets, type BoardSheet } from '../../components/station/BoardSheets';
import { BoardWarnings } from '../../components/station/BoardWarnings';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { ShiftRosterPanel } from '../../components/station/ShiftRosterPanel';
import { WardOverview } from '../../components/station/WardOverview';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import { useBoard } from '../../hooks/station/useBoard';
import { useShiftRoster } from '../../hooks/station/useShiftRoster';
import { useServiceHealth } from '../../hooks/useServiceHealth';
import { useMemberSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { createThemedStyles, useIsStackedLayout, useLayoutSize } from '../../theme';

/** Six columns of beds beside the roster, which a tablet in landscape has. */
const MIN_WIDTH_FOR_ROSTER = 1000;
/** On a narrower board, the indicators have a row of their own below the header. */
const MIN_WIDTH_FOR_INDICATORS = 768;
/** In a narrower header, the clock would make the indicators wrap whenever the board rings. */
const MIN_WIDTH_FOR_CLOCK = 900;
/** In a narrower header, Add call and Assign beds are only in the menu. */
const MIN_WIDTH_FOR_ACTIONS = 1180;
/** In a lower window, such as a phone in landscape, pinned filters would leave no room for cards. */
const MIN_HEIGHT_FOR_PINNED_CONTROLS = 600;
const DETAIL_PANEL_WIDTH = 400;
/** The board itself needs no banner for what it shows as cards. */
const PERSONAL_ALERT_BANNER = <AlertBanner />;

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
  const [sheet, setSheet] = useState<BoardSheet | null>(null);
  useSheetClosing(() => setSelectedCallId(null));

  const board = useBoard();
  const health = useServiceHealth();
  const roster = useShiftRoster(board);
  const notices = useBoardNotices(board);
  const [firstNotice] = notices;
  if (sheet?.name === 'notices' && !firstNotice) setSheet(null);

  const openCall = useCallback(
    (callId: string) =>
      isPhone ? navigation.navigate('CallDetail', { callId }) : setSelectedCallId(callId),
    [isPhone, navigation],
  );
  const openBed = useCallback(
    (bed: DepartmentBed, call: Call | undefined) =>
      call ? openCall(call.id) : setSheet({ name: 'addCall', bed }),
    [openCall],
  );
  const openEndShift = useCallback((staff: Staff) => setSheet({ name: 'endShift', staff }), []);

  const detailCallId = isPhone ? null : selectedCallId;
  const hasDepartments = board.departments.length > 0;
  const hasRosterPanel = hasDepartments && width >= MIN_WIDTH_FOR_ROSTER && detailCallId === null;
  const hasPinnedControls = !isPhone && height >= MIN_HEIGHT_FOR_PINNED_CONTROLS;
  const boardWidth = detailCallId === null ? width : width - DETAIL_PANEL_WIDTH;
  const hasIndicatorsInHeader = boardWidth >= MIN_WIDTH_FOR_INDICATORS;
  const hasActionsInHeader = hasRosterPanel && width >= MIN_WIDTH_FOR_ACTIONS;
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
        <RosterChip roster={roster} onPress={() => setSheet({ name: 'roster' })} />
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
      {!hasIndicatorsInHeader && (
        <ChipScroller>
          <View style={styles.wrappingRow}>{indicators}</View>
        </ChipScroller>
      )}
      {!hasWarningsBelowCards && warnings}
      <View style={[styles.wrappingRow, styles.filterRow]}>
        {hasDepartments && (
          <BoardFilterBar
            board={board}
            onOpenDepartments={() => setSheet({ name: 'departments' })}
          />
        )}
        {firstNotice && (
          <NoticeButton
            firstNotice={firstNotice}
            noticeCount={notices.length}
            onPress={() => setSheet({ name: 'notices' })}
          />
        )}
      </View>
    </View>
  );

  return (
    <View style={styles.columns}>
      <ScreenBannerContext value={PERSONAL_ALERT_BANNER}>
        <ScreenLayout
          testID="station-board"
          title={hasNamesInTitle ? names.join(', ') : t('station.title')}
          titleSize={isPhone && session.status === 'sharedPost' ? 'small' : 'large'}
          subtitle={session.status === 'sharedPost' && !isStacked ? session.device.name : undefined}
          trailing={
            <>
              {hasIndicatorsInHeader && indicators}
              {hasActionsInHeader && (
                <>
                  <Chip
                    icon={Plus}
                    label={t('addCall.title')}
                    onPress={() => setSheet({ name: 'addCall' })}
                  />
                  <Chip
                    icon={BedDouble}
                    label={t('assignBeds.title')}
                    onPress={() => navigation.navigate('AssignBeds')}
                  />
                </>
              )}
              {boardWidth >= MIN_WIDTH_FOR_CLOCK && <BoardClock />}
              <IconButton
                icon={Settings2}
                accessibilityLabel={t('station.menu')}
                onPress={() => setSheet({ name: 'menu' })}
              />
            </>
          }
          scrollable={false}
          maxWidth="full"
          hasTabBar={session.status === 'staff'}
          contentStyle={styles.content}
        >
          {!isStacked && deliveryBanners}
          {hasPinnedControls && controls}
          <BoardGrid
            board={board}
            roster={roster}
            selectedCallId={detailCallId}
            onOpenCall={openCall}
            header={hasPinnedControls ? undefined : controls}
            footer={
              <>
                {hasWarningsBelowCards && <View style={controlsStyle}>{warnings}</View>}
                <WardOverview
                  board={board}
                  roster={roster}
                  onPressBed={openBed}
                  rosterPanel={
                    hasRosterPanel && <ShiftRosterPanel roster={roster} onEndShift={openEndShift} />
                  }
                />
              </>
            }
          />
        </ScreenLayout>
      </ScreenBannerContext>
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
      {sheet && (
        <BoardSheets
          sheet={sheet}
          board={board}
          roster={roster}
          notices={notices}
          onChange={setSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  columns: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { gap: spacing.xs, paddingTop: 0 },
  controls: { gap: spacing.xs },
  scrollingControls: { paddingHorizontal: spacing.md / 2 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  filterRow: { justifyContent: 'space-between' },
  detailPanel: {
    width: DETAIL_PANEL_WIDTH,
    borderStartWidth: sizes.border,
    borderColor: colors.border,
  },
}));
