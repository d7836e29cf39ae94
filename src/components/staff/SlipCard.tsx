import { useTranslation } from 'react-i18next';
import { getSlipStatus } from '../../../domain/accounts/slips';
import type { Staff } from '../../../domain/model/staff';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useStaffSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { getServerTime } from '../../services/serverClock';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

const STATUS_TONES = { none: 'primary', valid: 'success', expired: 'warning' } as const;

export function SlipCard({ staff, onPress }: { staff: Staff; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useStaffSession().hospital;
  const { getRoleNames, describeDepartments } = useAssignmentOptions();
  const status = getSlipStatus(staff, getServerTime());
  const expiresAt = staff.activation?.slipExpiresAt;
  const date = expiresAt && formatDate(expiresAt, 'dayAndMonth', language, timeZone);
  // The translated text comes first, because it sets the writing direction.
  const details = [
    t('staffAdmin.login', { login: staff.login }),
    ...getRoleNames(staff.roleIds),
    describeDepartments(staff.departmentIds),
  ];

  return (
    <Card padded={false}>
      <ListRow
        title={staff.displayName}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<Avatar name={staff.displayName} tone="primary" />}
        trailing={
          <Pill tone={STATUS_TONES[status]} label={t(`slips.status.${status}`, { date })} />
        }
        onPress={onPress}
      />
    </Card>
  );
}
