import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canDeleteNotice, type Notice } from '../../../domain/model/notice';
import { useStaffSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { deleteNotice } from '../../services/notices/notices';
import { createThemedStyles, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { Pill } from '../common/Pill';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';

/** In dp at a font scale of 1. The controls wrap below a byline that would be narrower. */
const MIN_BYLINE_WIDTH = 96;

export function NoticeCard({ notice, isUnread }: { notice: Notice; isUnread: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const fontScale = useFontScale();
  const { staff, departments } = useStaffSession();
  const department = departments.find(({ id }) => id === notice.departmentId);

  const confirmDeletion = () =>
    runDestructiveAction(() => deleteNotice(notice.id), {
      title: t('notices.deleteTitle'),
      message: notice.title,
      confirmLabel: t('common.delete'),
    });

  return (
    <Card style={isUnread && styles.unread}>
      <View style={styles.header}>
        {notice.authorName === null ? (
          <IconCircle icon={Sparkles} size="sm" filled={isUnread} />
        ) : (
          <Avatar name={notice.authorName} filled={isUnread} />
        )}
        <View style={[styles.byline, { flexBasis: MIN_BYLINE_WIDTH * fontScale }]}>
          <AppText variant="secondaryStrong">
            {notice.authorName ?? t('notices.kinds.release')}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {formatDate(notice.createdAt, 'dateAndTime', language)}
          </AppText>
        </View>
        {isUnread && (
          <View style={styles.unreadMark}>
            <View style={styles.dot} />
            <AppText variant="caption" tone="primary">
              {t('notices.unread')}
            </AppText>
          </View>
        )}
        {canDeleteNotice(staff, notice) && (
          <IconButton
            variant="text"
            icon={Trash}
            accessibilityLabel={t('notices.delete', { title: notice.title })}
            onPress={confirmDeletion}
          />
        )}
      </View>
      <View style={styles.text}>
        {department && <Pill icon={Users} label={department.name} />}
        <AppText role="heading" variant="bodyStrong">
          {notice.title}
        </AppText>
        <AppText selectable>{notice.body}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  unread: { backgroundColor: colors.primary.tint },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  byline: { flexGrow: 1, flexShrink: 1 },
  unreadMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primary.text,
  },
  text: { gap: spacing.xs },
}));
