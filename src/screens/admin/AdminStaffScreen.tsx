import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { PendingList } from '../../components/staff/CardList';
import { CreateInviteSheet } from '../../components/staff/CreateInviteSheet';
import { CreateStaffSheet } from '../../components/staff/CreateStaffSheet';
import { InviteList } from '../../components/staff/InviteList';
import { JoinRequestList } from '../../components/staff/JoinRequestList';
import { StaffList } from '../../components/staff/StaffList';
import { STAFF_TABS, StaffTabBar } from '../../components/staff/StaffTabBar';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useStaffSession } from '../../hooks/useSession';
import { useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { buildListedStaffQuery } from '../../services/staff/staff';

export function AdminStaffScreen() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const params = useRouteParams<'AdminStaff'>();
  const [tab, setTab] = useState(STAFF_TABS.find((name) => name === params?.tab) ?? 'staff');
  const [openSheet, setOpenSheet] = useState<'account' | 'invite' | null>(null);
  const allStaff = useLiveQuery(buildListedStaffQuery(hospital.id));
  const applicants = allStaff.data?.filter(({ status }) => status === 'pending') ?? [];
  const closeSheet = () => setOpenSheet(null);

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
    if (allStaff.status !== 'ready') return <PendingList sources={[allStaff]} />;
    if (tab === 'requests') return <JoinRequestList applicants={applicants} />;
    return <StaffList staff={allStaff.data.filter(({ status }) => status !== 'pending')} />;
  }

  return (
    <AdminLayout
      section="AdminStaff"
      scrollable={false}
      action={allStaff.status === 'error' ? undefined : actions[tab]}
    >
      <StaffTabBar value={tab} applicantCount={applicants.length} onChange={setTab} />
      {renderTab()}
      {openSheet === 'account' && <CreateStaffSheet onClose={closeSheet} />}
      {openSheet === 'invite' && <CreateInviteSheet onClose={closeSheet} />}
    </AdminLayout>
  );
}
