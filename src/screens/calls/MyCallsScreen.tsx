import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadinessBanner } from '../../components/alerts/ReadinessBanner';
import { AddCallSheet } from '../../components/calls/AddCallSheet';
import { CallDetail } from '../../components/calls/CallDetail';
import { MyCallsToolbar } from '../../components/calls/MyCallsToolbar';
import { OpenCallList } from '../../components/calls/OpenCallList';
import { RefusedCallBanners } from '../../components/calls/RefusedCallBanners';
import { UnsentMessageBanner } from '../../components/chat/UnsentMessageBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { OffShiftAlertPrompt } from '../../components/profile/OffShiftAlertPrompt';
import { PinPrompt } from '../../components/profile/PinPrompt';
import { GoOnShiftButton, ShiftStatusPill } from '../../components/shifts/ShiftStatus';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useOwnShift } from '../../hooks/useOwnShift';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { createThemedStyles, useLayoutSize } from '../../theme';

export function MyCallsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isPhone = useLayoutSize() === 'phone';
  const { staff } = useStaffSession();
  const { calls } = useOpenCalls();
  const [selectedCallId, setSelectedCallId] = useState<string | null>(null);
  // The state of both sheets is outside the list's header, which remounts with the first call.
  const shift = useOwnShift();
  const [isAddingCall, setIsAddingCall] = useState(false);
  const hasDetailPanel = !isPhone && (selectedCallId !== null || calls.length > 0);

  const openCall = useCallback(
    (callId: string) =>
      isPhone ? navigation.navigate('CallDetail', { callId }) : setSelectedCallId(callId),
    [isPhone, navigation],
  );

  return (
    <View style={styles.columns}>
      <ScreenLayout
        title={t('myCalls.title')}
        trailing={<NoticeBell />}
        scrollable={false}
        padded={false}
        contentStyle={styles.content}
        hasTabBar
      >
        <View style={[styles.status, isPhone && styles.phoneStatus]}>
          <ShiftStatusPill shift={shift} />
          <IconButton
            icon={ScanLine}
            accessibilityLabel={t('atBed.scan')}
            onPress={() => navigation.navigate('ScanCode')}
          />
        </View>
        <OpenCallList
          header={
            <View style={styles.banners}>
              <MyCallsToolbar onAddCall={() => setIsAddingCall(true)} />
              <ConnectionBanner />
              <ReadinessBanner />
              <UnsentMessageBanner />
              <GoOnShiftButton shift={shift} />
              <RefusedCallBanners />
              <OffShiftAlertPrompt />
              <PinPrompt />
            </View>
          }
          selectedCallId={isPhone ? null : selectedCallId}
          onOpenCall={openCall}
        />
      </ScreenLayout>
      {isAddingCall && (
        <AddCallSheet departmentIds={staff.departmentIds} onClose={() => setIsAddingCall(false)} />
      )}
      {hasDetailPanel && (
        <View style={styles.panel}>
          {selectedCallId === null ? (
            <EmptyState
              icon={MousePointerClick}
              tone="neutral"
              title={t('myCalls.selectCall.title')}
              message={t('myCalls.selectCall.message')}
            />
          ) : (
            <CallDetail
              key={selectedCallId}
              callId={selectedCallId}
              presentation="panel"
              onClose={() => setSelectedCallId(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  columns: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { gap: spacing.xs, paddingTop: 0 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
  },
  phoneStatus: { paddingHorizontal: spacing.xl },
  banners: { gap: spacing.md, paddingBottom: spacing.xs },
  panel: { flex: 1, borderStartWidth: sizes.border, borderColor: colors.border },
}));
