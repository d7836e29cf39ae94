import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeviceOnline } from '../../../domain/model/device';
import type { NamedDevice } from '../../hooks/station/useDevices';
import { useLastConfirmedTime } from '../../hooks/useConnection';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { revokeDevice } from '../../services/device/devices';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { getServerTime } from '../../services/serverClock';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

interface DeviceSummaryProps extends NamedDevice {
  /** When `device` was read, if no listener keeps it current. */
  readAt?: Date;
  trailing?: ReactNode;
}

export function DeviceSummary({ device, name, creatorName, readAt, trailing }: DeviceSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { departments } = useMemberSession();
  const lastConfirmedTime = useLastConfirmedTime();
  const isOnline = isDeviceOnline(device, readAt ?? lastConfirmedTime ?? getServerTime());
  const mobileIcon = device.sharedPost ? Tablet : Smartphone;
  const departmentNames = departments
    .filter(({ id }) => departments.length > 1 && device.grantedDepartmentIds.includes(id))
    .map((department) => department.name);
  const lastSeen = formatDate(device.lastSeen, 'dateAndTime', language);
  // The first word sets the writing direction, so it has to be a translated one.
  const lines = [
    isOnline ? t('devices.online') : t('devices.lastSeen', { time: lastSeen }),
    [t(`devices.platform.${device.platform}`), ...departmentNames].join(' · '),
    creatorName && t('devices.setUpBy', { name: creatorName }),
  ];

  return (
    <ListRow
      icon={device.platform === 'web' ? Monitor : mobileIcon}
      tone={isOnline ? 'success' : 'neutral'}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={trailing}
    />
  );
}

export function DeviceRow({ onRevoked, ...entry }: DeviceSummaryProps & { onRevoked: () => void }) {
  const { t } = useTranslation();
  const { device, name } = entry;
  const kind = device.sharedPost ? 'sharedPost' : 'personal';

  async function confirmRevocation() {
    const isRevoked = await runDestructiveAction(() => revokeDevice(device.id), {
      title: t(`devices.confirm.${kind}.title`, { name }),
      message: t(`devices.confirm.${kind}.message`, { name }),
      confirmLabel: t('devices.revoke'),
    });
    if (!isRevoked) return;
    showToast(t('devices.revoked'));
    onRevoked();
  }

  return (
    <DeviceSummary
      {...entry}
      trailing={
        <Button
          key={device.id}
          variant="emergencyTint"
          label={t('devices.revoke')}
          accessibilityLabel={t('devices.revokeLabel', { name })}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
