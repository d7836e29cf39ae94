import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInviteStatus, type Invite } from '../../../domain/model/invite';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useServerTime } from '../../hooks/useServerTime';
import { useStaffSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { buildInviteQuery, revokeInvite } from '../../services/staff/invites';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { runDestructiveAction, runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { CardList, PendingList } from './CardList';
import { InviteLinkCard } from './InviteLinkCard';

function useInviteDescription(invite: Invite) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getRoleNames, describeDepartments } = useAssignmentOptions();
  const status = useServerTime((now) => getInviteStatus(invite, now));
  const summary = t('invites.summary', {
    usedCount: invite.maxUses - invite.usesLeft,
    maxUses: invite.maxUses,
    date: formatDate(invite.expiresAt, 'dateAndTime', language),
  });
  return {
    status,
    title: getRoleNames([invite.roleId]).join(),
    // The translated text comes first, because it sets the writing direction.
    subtitle: [summary, describeDepartments(invite.departmentIds)].filter(Boolean).join('\n'),
  };
}

function InviteCard({ invite, onPress }: { invite: Invite; onPress: () => void }) {
  const { t } = useTranslation();
  const { status, title, subtitle } = useInviteDescription(invite);
  const tone = status === 'open' ? 'success' : 'neutral';
  return (
    <Card padded={false}>
      <ListRow
        icon={QrCode}
        tone={tone}
        title={title}
        subtitle={subtitle}
        trailing={<Pill tone={tone} label={t(`invites.status.${status}`)} />}
        onPress={onPress}
      />
    </Card>
  );
}

function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { t } = useTranslation();
  const { status, title, subtitle } = useInviteDescription(invite);
  const label = t(status === 'open' ? 'invites.revoke' : 'common.delete');

  function confirmRevocation() {
    const submitRevocation = () => revokeInvite({ inviteId: invite.id });
    if (status !== 'open') return runWithErrorToast(submitRevocation);
    return runDestructiveAction(submitRevocation, {
      title: t('invites.revokeTitle'),
      message: t('invites.revokeMessage'),
      confirmLabel: label,
    });
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button variant="emergencyTint" label={label} onPress={confirmRevocation} />}
    >
      {status === 'open' ? (
        <InviteLinkCard token={invite.token} />
      ) : (
        <Banner tone="neutral" message={t(`errors.invite_${status}`)} />
      )}
    </BottomSheet>
  );
}

export function InviteList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hospital } = useStaffSession();
  const invites = useLiveQuery(buildInviteQuery(hospital.id));
  const [selectedId, setSelectedId] = useState<string | null>(null);

  if (invites.status !== 'ready') return <PendingList sources={[invites]} />;
  const selected = invites.data.find(({ id }) => id === selectedId);
  return (
    <>
      <CardList
        items={invites.data}
        emptyState={
          <EmptyState
            icon={QrCode}
            title={t('invites.emptyTitle')}
            message={t('invites.emptyMessage')}
            action={{
              variant: 'outline',
              icon: FileUp,
              label: t('staffImport.title'),
              onPress: () => navigation.navigate('AdminStaffImport'),
            }}
          />
        }
        renderCard={(invite) => (
          <InviteCard invite={invite} onPress={() => setSelectedId(invite.id)} />
        )}
      />
      {selected && <InviteSheet invite={selected} onClose={() => setSelectedId(null)} />}
    </>
  );
}
