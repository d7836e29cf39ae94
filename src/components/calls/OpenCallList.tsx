import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles, useAppTheme, useLayoutSize } from '../../theme';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { RecyclingList } from '../common/RecyclingList';
import { HelpRequestCard } from '../help/HelpRequestCard';
import { CallCard } from './CallCard';
import { isHelpRequest, mergeByPriority, REQUEST_LIST_PROPS } from './requestList';

interface OpenCallListProps {
  /** Scrolls with the list, so that banners cannot crowd the calls out at large text sizes. */
  header: ReactElement;
  selectedCallId: string | null;
  onOpenCall: (callId: string) => void;
}

/** "No calls" is claimed only while the list is known to be current. */
function NoCallsState() {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const { status, reload } = useOpenCalls();
  const { status: readiness, isConnectionLost } = useAlertReadiness();
  if (isConnectionLost) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('myCalls.unknown.title')}
        message={t('myCalls.unknown.message')}
      />
    );
  }
  if (status === 'error') return <ErrorState title={t('myCalls.loadFailed')} onRetry={reload} />;
  if (status !== 'live') return <LoadingState />;
  if (staff.departmentIds.length === 0) {
    return (
      <EmptyState
        icon={Building}
        title={t('myCalls.noDepartment.title')}
        message={t('myCalls.noDepartment.message')}
      />
    );
  }
  if (staff.onShift && readiness === 'problem')
    return <EmptyState icon={TriangleAlert} tone="warning" title={t('myCalls.empty.title')} />;
  return staff.onShift ? (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('myCalls.empty.title')}
      message={t('myCalls.empty.onShift')}
    />
  ) : (
    <EmptyState
      icon={Moon}
      title={t('myCalls.empty.title')}
      message={t('myCalls.empty.offShift')}
    />
  );
}

export function OpenCallList({ header, selectedCallId, onOpenCall }: OpenCallListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useAppTheme();
  const gutter = { paddingHorizontal: useLayoutSize() === 'phone' ? spacing.xl : spacing.xxxl };
  const { status, calls, helpRequests, reload } = useOpenCalls();
  const items = mergeByPriority(calls, helpRequests);

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.emptyContent, gutter]}>
        {header}
        <NoCallsState />
      </ScrollView>
    );
  }
  return (
    <RecyclingList
      {...REQUEST_LIST_PROPS}
      data={items}
      extraData={selectedCallId}
      contentContainerStyle={gutter}
      ListHeaderComponent={
        <>
          {header}
          {status === 'error' && (
            <Banner
              tone="emergency"
              message={t('myCalls.loadFailed')}
              action={{ label: t('common.retry'), onPress: reload }}
              style={styles.banner}
            />
          )}
        </>
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isHelpRequest(item) ? (
            <HelpRequestCard request={item} />
          ) : (
            <CallCard call={item} isSelected={item.id === selectedCallId} onOpen={onOpenCall} />
          )}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  emptyContent: { flexGrow: 1 },
  banner: { marginBottom: spacing.sm },
  item: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
