import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadinessBanner } from '../../components/alerts/ReadinessBanner';
import { CallDetail } from '../../components/calls/CallDetail';
import { OpenCallList } from '../../components/calls/OpenCallList';
import { RefusedCallBanners } from '../../components/calls/RefusedCallBanners';
import { UnsentMessageBanner } from '../../components/chat/UnsentMessageBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { OffShiftAlertPrompt } from '../../components/profile/OffShiftAlertPrompt';
import { PinPrompt } from '../../components/profile/PinPrompt';
import { GoOnShiftButton, ShiftStatusPill } from '../../components/shifts/ShiftStatus';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { createThemedStyles, useLayoutSize } from '../../theme';

export function MyCallsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isPhone = useLayoutSize() === 'phone';
  const { calls } = useOpenCalls();
  const [selectedCallId, setSelectedCallId] = useState<string | null>(null);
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
        subtitle={<ShiftStatusPill />}
        trailing={<NoticeBell />}
        scrollable={false}
        padded={false}
        hasTabBar
      >
        <OpenCallList
          header={
            <View style={styles.banners}>
              <ConnectionBanner />
              <ReadinessBanner />
              <UnsentMessageBanner />
              <GoOnShiftButton />
              <RefusedCallBanners />
              <OffShiftAlertPrompt />
              <PinPrompt />
            </View>
          }
          selectedCallId={isPhone ? null : selectedCallId}
          onOpenCall={openCall}
        />
      </ScreenLayout>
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
  banners: { gap: spacing.md, paddingBottom: spacing.xs },
  panel: { flex: 1, borderStartWidth: sizes.border, borderColor: colors.border },
}));
