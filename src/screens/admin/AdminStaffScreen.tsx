import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { ChipGroup } from '../../components/common/ChipGroup';
import { PendingCardList } from '../../components/staff/CardList';
import { CreateInviteSheet } from '../../components/staff/CreateInviteSheet';
import { CreateStaffSheet } from '../../components/staff/CreateStaffSheet';
import { InviteList } from '../../components/staff/InviteList';
import { JoinRequestList } from '../../components/staff/JoinRequestList';
import { StaffList } from '../../components/staff/StaffList';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useStaffSession } from '../../hooks/useSession';
import { useRouteParams } from '../../navigation/useAppNavigation';
import { buildAllStaffQuery } from '../../services/accounts/staffAdministration';

const STAFF_TABS = ['staff', 'requests', 'invites'] as const;
export type StaffTab = (typeof STAFF_TABS)[number];

export function AdminStaffScreen() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const params = useRouteParams<'AdminStaff'>();
  const [tab, setTab] = useState(STAFF_TABS.find((name) => name === params?.tab) ?? 'staff');
  const [openSheet, setOpenSheet] = useState<'account' | 'invite' | null>(null);
  const allStaff = useLiveQuery(buildAllStaffQuery(hospital.id));
  const applicants = allStaff.data?.filter(({ status }) => status === 'pending') ?? [];
  const closeSheet = () => setOpenSheet(null);

  const requestsLabel =
    applicants.length === 0
      ? t('staffAdmin.tabs.requests')
      : t('staffAdmin.tabs.requestsWaiting', { number: applicants.length });
  const actions = {
    staff: {
      label: t('staffAdmin.newAccount'),
      icon: UserPlus,
      onPress: () => setOpenSheet('account'),
    },
    requests: undefined,
    invites: { label: t('invites.new'), icon: Plus, onPress: () => setOpenSheet('invite') },
  };

  function renderTab() {
    if (tab === 'invites') return <InviteList />;
    if (allStaff.status !== 'ready') return <PendingCardList sources={[allStaff]} />;
    if (tab === 'requests') return <JoinRequestList applicants={applicants} />;
    return <StaffList staff={allStaff.data.filter(({ status }) => status !== 'pending')} />;
  }

  return (
    <AdminLayout section="AdminStaff" scrollable={false} action={actions[tab]}>
      <ChipGroup<StaffTab>
        accessibilityLabel={t('admin.sections.AdminStaff.title')}
        options={[
          { value: 'staff', label: t('staffAdmin.tabs.staff') },
          { value: 'requests', label: requestsLabel },
          { value: 'invites', label: t('staffAdmin.tabs.invites') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {renderTab()}
      {openSheet === 'account' && <CreateStaffSheet onClose={closeSheet} />}
      {openSheet === 'invite' && <CreateInviteSheet onClose={closeSheet} />}
    </AdminLayout>
  );
}
