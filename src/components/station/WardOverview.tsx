import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBeds } from '../../hooks/careTeams/useBeds';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { useServiceHealth } from '../../hooks/useServiceHealth';
import { createThemedStyles } from '../../theme';
import { AlertProblemState } from '../calls/AlertProblemState';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { NoDepartmentState } from '../staff/NoDepartmentState';
import { BedGrid } from './BedGrid';

interface WardOverviewProps {
  board: Board;
  roster: ShiftRoster;
  onPressBed: ComponentProps<typeof BedGrid>['onPressBed'];
  /** Shown beside the beds. */
  rosterPanel: ReactNode;
}

function UnknownCallsState({ board }: { board: Board }) {
  const { t } = useTranslation();
  if (board.connectionStatus === 'lost') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="emergency"
        title={t('myCalls.unknown.title')}
        message={t('myCalls.unknown.message')}
      />
    );
  }
  if (board.loadStatus === 'error')
    return <ErrorState title={t('myCalls.unknown.title')} onRetry={board.reload} />;
  return <LoadingState />;
}

/** Stands in for the beds. "All quiet" appears only when a call would ring. */
function NoCallsState({ board }: { board: Board }) {
  const { t } = useTranslation();
  const health = useServiceHealth();
  if (board.departments.length === 0)
    return <NoDepartmentState message={t('station.empty.noDepartmentMessage')} />;
  if (health.status === 'failing') return <AlertProblemState />;
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('station.empty.title')}
      message={t('station.empty.message')}
    />
  );
}

/** The part of the board below the calls. */
export function WardOverview({ board, roster, onPressBed, rosterPanel }: WardOverviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const beds = useBeds(board.selectedDepartmentIds);
  const hasRequests = board.openCalls.length + board.helpRequests.length > 0;

  function renderBeds() {
    // Beds without a call would claim that nobody is calling.
    if (!board.isCurrent && !hasRequests) return <UnknownCallsState board={board} />;
    if (beds.status === 'loading') return <LoadingState />;
    if (beds.data?.length) {
      return (
        <BedGrid
          board={board}
          beds={beds.data}
          colleagues={roster.colleagues}
          onPressBed={onPressBed}
        />
      );
    }
    return (
      <>
        {beds.status === 'error' && board.isCurrent && (
          <Banner
            tone="neutral"
            message={t('station.beds.unavailable')}
            action={{ label: t('common.retry'), onPress: beds.retry }}
          />
        )}
        {!hasRequests && <NoCallsState board={board} />}
      </>
    );
  }

  return (
    <View style={styles.overview}>
      <View style={styles.beds}>{renderBeds()}</View>
      {rosterPanel}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  overview: { flexDirection: 'row', gap: spacing.md, padding: spacing.md / 2 },
  beds: { flex: 1 },
}));
