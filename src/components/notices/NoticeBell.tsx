import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { isNoticeUnread } from '../../../domain/model/notice';
import { useNotices } from '../../hooks/useNotices';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { IconButton } from '../common/IconButton';

export function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { staff } = useStaffSession();
  const count = useNotices().data?.filter((notice) => isNoticeUnread(notice, staff)).length ?? 0;
  return (
    <IconButton
      icon={Bell}
      accessibilityLabel={count > 0 ? t('notices.openUnread', { count }) : t('notices.open')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
