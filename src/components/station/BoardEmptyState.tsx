import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DEFAULT_BOARD_FILTERS } from '../../../domain/station/boardFilters';
import type { Board } from '../../hooks/station/useBoard';
import { useServiceHealth } from '../../hooks/useServiceHealth';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';

/** "All quiet" appears only when the server has confirmed that nothing is open, and a call would ring. */
function EmptyReason({ board }: { board: Board }) {
  const { t } = useTranslation();
  const health = useServiceHealth();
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
  if (board.loadStatus !== 'live') return <LoadingState />;
  if (board.departments.length === 0) {
    return (
      <EmptyState
        icon={Building}
        tone="neutral"
        title={t('myCalls.noDepartment.title')}
        message={t('station.empty.noDepartmentMessage')}
      />
    );
  }
  if (board.monitoredCalls.length > 0 || board.hiddenWaitingCount > 0) {
    return (
      <EmptyState
        icon={ListFilter}
        tone="neutral"
        title={t('station.empty.filteredTitle')}
        action={{
          label: t('station.showAll'),
          onPress: () => board.saveFilters(DEFAULT_BOARD_FILTERS),
        }}
      />
    );
  }
  if (health.status === 'failing')
    return <EmptyState icon={TriangleAlert} tone="warning" title={t('myCalls.empty.title')} />;
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('station.empty.title')}
      message={t('station.empty.message')}
    />
  );
}

export function BoardEmptyState({ board, header }: { board: Board; header?: ReactElement }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      <EmptyReason board={board} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
