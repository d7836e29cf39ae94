import Bell from 'lucide-react-native/icons/bell';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canPostNotices, isNoticeUnread } from '../../../domain/model/notice';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { NoticeComposer } from '../../components/notices/NoticeComposer';
import { useNotices } from '../../hooks/useNotices';
import { useStaffSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { markNoticesRead } from '../../services/notices/notices';
import { useLayoutSize } from '../../theme';

const KINDS = ['all', 'team', 'release'] as const;

export function NoticesScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isPhone = useLayoutSize() === 'phone';
  const { staff, hospital } = useStaffSession();
  const notices = useNotices();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('all');
  const [isComposing, setIsComposing] = useState(false);
  // Opening the screen marks everything read, but the tint stays until the person leaves.
  const [staffAtMount] = useState(staff);

  const newestUnreadId = notices.data?.find((notice) => isNoticeUnread(notice, staff))?.id;
  useEffect(() => {
    if (newestUnreadId) void runWithErrorToast(() => markNoticesRead(hospital.id, staff.id));
  }, [newestUnreadId, hospital.id, staff.id]);

  const visibleNotices = notices.data?.filter((notice) => kind === 'all' || notice.kind === kind);
  const composeButton = canPostNotices(staff) && (
    <Button
      size={isPhone ? 'large' : 'medium'}
      icon={SquarePen}
      label={t('notices.compose')}
      onPress={() => setIsComposing(true)}
    />
  );

  return (
    <ScreenLayout
      title={t('notices.title')}
      onBack={goBack}
      trailing={!isPhone && composeButton}
      footer={isPhone && composeButton}
    >
      <ChipGroup
        accessibilityLabel={t('notices.show')}
        options={KINDS.map((value) => ({ value, label: t(`notices.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {notices.status === 'loading' && <LoadingState />}
      {notices.status === 'error' && (
        <ErrorState message={describeError(t, notices.error)} onRetry={notices.retry} />
      )}
      {visibleNotices?.length === 0 && (
        <EmptyState
          icon={Bell}
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
        />
      )}
      {visibleNotices?.map((notice) => (
        <NoticeCard
          key={notice.id}
          notice={notice}
          isUnread={isNoticeUnread(notice, staffAtMount)}
        />
      ))}
      {isComposing && <NoticeComposer onClose={() => setIsComposing(false)} />}
    </ScreenLayout>
  );
}
