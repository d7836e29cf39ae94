import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isCallWaiting } from '../../../domain/calls/status';
import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { useIsOnBreak } from '../../hooks/useIsOnBreak';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';
import { buildColleagueQuery } from '../../services/staff/staff';
import { createThemedStyles, useAppTheme, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListSection } from '../common/ListSection';
import { LoadingState } from '../common/LoadingState';
import { RecyclingList } from '../common/RecyclingList';
import { HelpRequestCard } from '../help/HelpRequestCard';
import { NoDepartmentState } from '../staff/NoDepartmentState';
import { AlertProblemState } from './AlertProblemState';
import { CallCard } from './CallCard';
import { buildCallListItems, type CallListItem } from './callListItems';
import { CallRow } from './CallRow';
import { REQUEST_LIST_PROPS } from './requestList';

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
  const isOnBreak = useIsOnBreak();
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
  if (staff.departmentIds.length === 0)
    return <NoDepartmentState message={t('myCalls.noDepartment.message')} />;
  if (staff.onShift && readiness === 'problem') return <AlertProblemState />;
  return staff.onShift ? (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('myCalls.empty.title')}
      message={t(isOnBreak ? 'shiftStatus.breakHint' : 'myCalls.empty.onShift')}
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
  const { staff } = useStaffSession();
  const items = buildCallListItems(calls, helpRequests, staff.id);
  // Only a ward that rings one nurse at a time needs the names, and pays for this listener.
  const [needsNames, setNeedsNames] = useState(false);
  if (!needsNames && items.some((item) => item.kind === 'rows' && item.calls.some(isCallWaiting)))
    setNeedsNames(true);
  const colleagues = useLiveQuery(
    needsNames && staff.departmentIds.length > 0
      ? buildColleagueQuery(staff.hospitalId, staff.departmentIds)
      : null,
  );

  function renderContent(item: CallListItem): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <AppText role="heading" variant="secondaryStrong" tone="muted" style={styles.heading}>
            {t(`myCalls.sections.${item.name}`)}
          </AppText>
        );
      case 'helpRequest':
        return <HelpRequestCard request={item.request} />;
      case 'card':
        return (
          <CallCard
            call={item.call}
            isSelected={item.call.id === selectedCallId}
            onOpen={onOpenCall}
          />
        );
      case 'rows':
        return (
          <ListSection>
            {item.calls.map((call) => (
              <CallRow
                key={call.id}
                call={call}
                colleagues={colleagues.data}
                isSelected={call.id === selectedCallId}
                onOpen={onOpenCall}
              />
            ))}
          </ListSection>
        );
    }
  }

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
      maintainVisibleContentPosition={REQUEST_LIST_PROPS.maintainVisibleContentPosition}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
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
        <View style={item.kind !== 'heading' && styles.item}>{renderContent(item)}</View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  emptyContent: { flexGrow: 1 },
  banner: { marginBottom: spacing.sm },
  heading: { padding: spacing.xs },
  item: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
