import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { PendingState } from '../../components/admin/PendingState';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ListPlaceholder } from '../../components/staff/CardList';
import { CreateInviteSheet } from '../../components/staff/CreateInviteSheet';
import { CreateStaffSheet } from '../../components/staff/CreateStaffSheet';
import { InviteList } from '../../components/staff/InviteList';
import { JoinRequestList } from '../../components/staff/JoinRequestList';
import { StaffList } from '../../components/staff/StaffList';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useStaffSession } from '../../hooks/useSession';
import { useRouteParams } from '../../navigation/useAppNavigation';
import { buildAllStaffQuery } from '../../services/accounts/staffAdministration';
import { createThemedStyles } from '../../theme';

const STAFF_TABS = ['staff', 'requests', 'invites'] as const;
export type StaffTab = (typeof STAFF_TABS)[number];

export function AdminStaffScreen() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const styles = useStyles();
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
    if (allStaff.status !== 'ready') {
      return (
        <ListPlaceholder>
          <PendingState sources={[allStaff]} />
        </ListPlaceholder>
      );
    }
    if (tab === 'requests') return <JoinRequestList applicants={applicants} />;
    return <StaffList staff={allStaff.data.filter(({ status }) => status !== 'pending')} />;
  }

  return (
    <AdminLayout section="AdminStaff" scrollable={false} action={actions[tab]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.tabBar}
        contentContainerStyle={styles.tabs}
      >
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
      </ScrollView>
      {renderTab()}
      {openSheet === 'account' && <CreateStaffSheet onClose={closeSheet} />}
      {openSheet === 'invite' && <CreateInviteSheet onClose={closeSheet} />}
    </AdminLayout>
  );
}

// The tabs stay in one row, which scrolls to the screen's edges, so that they leave the list room.
const useStyles = createThemedStyles(({ spacing }) => ({
  tabBar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  tabs: { paddingHorizontal: spacing.xl },
}));
