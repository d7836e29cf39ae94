import PhoneOff from 'lucide-react-native/icons/phone-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCallOpen, isUrgentAlertPending } from '../../../domain/calls/status';
import { hasErrorCode } from '../../../domain/errors';
import { useCallCard } from '../../hooks/useCallCard';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useMemberSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { IconButton } from '../common/IconButton';
import { LoadingState } from '../common/LoadingState';
import { ScreenLayout } from '../common/ScreenLayout';
import { showToast } from '../../services/feedback/toast';
import { HelpRequestCard } from '../help/HelpRequestCard';
import { ConnectionBanner } from '../station/ConnectionBanner';
import { CallDetailActions, type CallSheetName } from './CallDetailActions';
import { CallAccessEnded } from './CallAccessEnded';
import { CallSummary } from './CallSummary';
import { CallTimeline } from './CallTimeline';
import { ElapsedTimer } from './ElapsedTimer';
import { HandOverSheet } from './HandOverSheet';
import { SendToSheet } from './SendToSheet';

/** A longer room label leaves no room for the timer beside it on a phone. */
const MAX_LARGE_TITLE_LENGTH = 6;

interface CallDetailProps {
  callId: string;
  /** A `screen` has a back button; a `panel` beside a list has a close button. */
  presentation: 'screen' | 'panel';
  onClose: () => void;
}

export function CallDetail({ callId, presentation, onClose }: CallDetailProps) {
  const { t } = useTranslation();
  const liveCall = useCallCard(callId);
  const { helpRequests } = useOpenCalls();
  const isSharedPost = useMemberSession().status === 'sharedPost';
  const call = liveCall.data;
  const departmentName = useCallDepartmentName(call);
  // The sheets are outside the footer, which remounts when a phone is rotated.
  const [openSheet, setOpenSheet] = useState<CallSheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isPanel = presentation === 'panel';
  const layoutProps = {
    testID: 'call-detail',
    titleSize: 'small' as const,
    isPanel,
    hasTabBar: isPanel && !isSharedPost,
    onBack: isPanel ? undefined : onClose,
  };
  const closeButton = isPanel && (
    <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
  );

  if (!call) {
    return (
      <ScreenLayout {...layoutProps} title={t('callDetail.title')} trailing={closeButton}>
        {liveCall.status === 'loading' && <LoadingState />}
        {liveCall.status === 'error' &&
          (hasErrorCode(liveCall.error, 'forbidden') ? (
            <CallAccessEnded />
          ) : (
            <ErrorState message={describeError(t, liveCall.error)} onRetry={liveCall.retry} />
          ))}
        {liveCall.status === 'ready' && (
          <EmptyState
            icon={PhoneOff}
            tone="neutral"
            title={t('callDetail.notFound')}
            action={{ label: t('common.done'), onPress: onClose }}
          />
        )}
      </ScreenLayout>
    );
  }

  function closeResolvedCall() {
    showToast(t('callDetail.resolved'));
    onClose();
  }

  const isOpen = isCallOpen(call);
  const hasLargeTitle = departmentName === null && call.roomLabel.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <ScreenLayout
      {...layoutProps}
      title={call.roomLabel}
      titleSize={hasLargeTitle ? 'large' : 'small'}
      subtitle={departmentName}
      trailing={
        (isOpen || isPanel) && (
          <>
            {isOpen && <ElapsedTimer start={call.createdAt} variant="headline" />}
            {closeButton}
          </>
        )
      }
      footer={
        <CallDetailActions
          call={call}
          onOpenSheet={setOpenSheet}
          onResolved={closeResolvedCall}
          onClose={onClose}
        />
      }
    >
      {!isPanel && <ConnectionBanner />}
      {call.status === 'resolved' && <Banner tone="success" message={t('callDetail.resolved')} />}
      {call.status === 'cancelled' && <Banner tone="neutral" message={t('callDetail.cancelled')} />}
      {isUrgentAlertPending(call) && (
        <Banner tone="emergency" filled message={t('callDetail.urgentUnanswered')} />
      )}
      <CallSummary card={call} />
      {helpRequests
        .filter((request) => request.callId !== null && call.groupCallIds.includes(request.callId))
        .map((request) => (
          <HelpRequestCard key={request.id} request={request} />
        ))}
      <CallTimeline call={call} />
      {openSheet === 'handOver' && <HandOverSheet call={call} onClose={closeSheet} />}
      {openSheet === 'sendTo' && <SendToSheet call={call} onClose={closeSheet} />}
    </ScreenLayout>
  );
}
