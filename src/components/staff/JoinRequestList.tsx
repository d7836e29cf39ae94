import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Staff } from '../../../domain/model/staff';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useStaffSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { rejectJoinRequest } from '../../services/staff/staff';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconRow } from '../common/IconRow';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { ApproveSheet } from './ApproveSheet';
import { CardList } from './CardList';

function JoinRequestCard({ applicant, onApprove }: { applicant: Staff; onApprove: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { describeDepartments } = useAssignmentOptions();
  const { id: staffId, displayName: name } = applicant;
  const details = [applicant.login, describeDepartments(applicant.departmentIds)];

  const rejectRequest = () =>
    runDestructiveAction(() => rejectJoinRequest({ staffId }), {
      title: t('joinRequests.rejectTitle', { name }),
      confirmLabel: t('joinRequests.reject'),
    });

  return (
    <Card style={styles.card}>
      <IconRow icon={<Avatar name={name} tone="warning" />} style={styles.person}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {formatDate(applicant.createdAt, 'dateAndTime', language)}
        </AppText>
      </IconRow>
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('joinRequests.reject')}
          accessibilityLabel={t('joinRequests.rejectNamed', { name })}
          style={styles.action}
          onPress={rejectRequest}
        />
        <Button
          variant="primaryTint"
          label={t('joinRequests.approve')}
          accessibilityLabel={t('joinRequests.approveNamed', { name })}
          style={styles.action}
          onPress={onApprove}
        />
      </View>
    </Card>
  );
}

export function JoinRequestList({ applicants }: { applicants: Staff[] }) {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const [selected, setSelected] = useState<Staff | null>(null);
  const oldestFirst = [...applicants].sort(
    (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
  );

  return (
    <>
      <CardList
        items={oldestFirst}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t('joinRequests.emptyTitle')}
            message={t('joinRequests.emptyMessage', { hospitalCode: hospital.code })}
          />
        }
        renderCard={(applicant) => (
          <JoinRequestCard applicant={applicant} onApprove={() => setSelected(applicant)} />
        )}
      />
      {selected && <ApproveSheet applicant={selected} onClose={() => setSelected(null)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The buttons share the row when they fit and otherwise wrap to a full-width row of their own.
  person: { flexGrow: 1000, flexShrink: 1, flexBasis: sizes.contentWidth.narrow / 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1, minWidth: sizes.circle.xl },
}));
