import ListOrdered from 'lucide-react-native/icons/list-ordered';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { RoleUsage } from '../../../domain/accounts/roleUsage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

const MAX_NAME_COUNT = 20;

export function RoleUsageSection({ staff, invites, chainSteps, departments }: RoleUsage) {
  const { t } = useTranslation();
  const names = staff.slice(0, MAX_NAME_COUNT).map(({ displayName }) => displayName);
  if (staff.length > MAX_NAME_COUNT) names.push('…');

  return (
    <ListSection title={t('roles.usedBy')}>
      {staff.length > 0 && (
        <ListRow
          icon={Users}
          title={t('roles.staffCount', { count: staff.length })}
          subtitle={names.join(', ')}
        />
      )}
      {chainSteps.map(({ id, callType, order }) => (
        <ListRow
          key={id}
          icon={ListOrdered}
          title={t(`roles.chain.${callType}`)}
          subtitle={t('chains.step', { number: order + 1 })}
        />
      ))}
      {departments.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={ListOrdered}
          title={t('admin.sections.AdminChains.title')}
          subtitle={name}
        />
      ))}
      {invites.length > 0 && (
        <ListRow icon={QrCode} title={t('roles.inviteCount', { count: invites.length })} />
      )}
    </ListSection>
  );
}
