import { partition } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuiltInRole, Role } from '../../../domain/model/staff';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Columns } from '../../components/admin/Columns';
import { PendingState } from '../../components/admin/PendingState';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Pill } from '../../components/common/Pill';
import { RoleSheet } from '../../components/staff/RoleSheet';
import { sortRoles } from '../../hooks/useAssignmentOptions';
import { useRoleUsage } from '../../hooks/useRoleUsage';
import { useStaffSession } from '../../hooks/useSession';
import { getRoleName } from '../../i18n/labels';

const ROLE_ICONS: Record<BuiltInRole, LucideIcon> = {
  nurse: HeartPulse,
  head_nurse: ClipboardList,
  doctor: Stethoscope,
  on_call_doctor: PhoneCall,
  admin: Shield,
  other: User,
};

export function AdminRolesScreen() {
  const { t } = useTranslation();
  const { roles } = useStaffSession();
  const { getUsage, sources } = useRoleUsage();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  if (getUsage === null) {
    return (
      <AdminLayout section="AdminRoles">
        <PendingState sources={sources} />
      </AdminLayout>
    );
  }

  const [customRoles, builtInRoles] = partition(sortRoles(roles), (role) => role.builtIn === null);
  const selected = roles.find(({ id }) => id === selectedId);
  const renderRole = (role: Role) => (
    <ListRow
      key={role.id}
      icon={role.builtIn === null ? Tag : ROLE_ICONS[role.builtIn]}
      title={getRoleName(t, role)}
      subtitle={t('roles.staffCount', { count: getUsage(role.id).staff.length })}
      trailing={
        role.receivesEmergency && (
          <Pill tone="emergency" icon={Siren} label={t('call.type.emergency')} />
        )
      }
      onPress={() => setSelectedId(role.id)}
    />
  );

  return (
    <AdminLayout
      section="AdminRoles"
      action={{ label: t('roles.new'), icon: Plus, onPress: () => setIsCreating(true) }}
    >
      <Columns>
        <ListSection title={t('roles.builtIn')}>{builtInRoles.map(renderRole)}</ListSection>
        <ListSection title={t('roles.custom')}>
          {customRoles.map(renderRole)}
          {customRoles.length === 0 && (
            <ListRow
              icon={Tag}
              tone="neutral"
              title={t('roles.emptyTitle')}
              subtitle={t('roles.emptyMessage')}
            />
          )}
        </ListSection>
      </Columns>
      {isCreating && <RoleSheet onClose={() => setIsCreating(false)} />}
      {selected && (
        <RoleSheet
          role={selected}
          usage={getUsage(selected.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </AdminLayout>
  );
}
