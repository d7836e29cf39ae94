import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { isDeviceOnline } from '../../../domain/model/device';
import type { NamedDevice } from '../../hooks/station/useDevices';
import { useLastConfirmedTime } from '../../hooks/useConnection';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { revokeDevice } from '../../services/device/devices';
import { getServerTime } from '../../services/serverClock';
import { Button } from '../common/Button';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { ListRow } from '../common/ListRow';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';

export function DeviceRow({ device, name }: NamedDevice) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { departments } = useMemberSession();
  const isOnline = isDeviceOnline(device, useLastConfirmedTime() ?? getServerTime());
  const kind = device.sharedPost ? 'sharedPost' : 'personal';
  const mobileIcon = device.sharedPost ? Tablet : Smartphone;
  const departmentNames = departments
    .filter(({ id }) => device.grantedDepartmentIds.includes(id))
    .map((department) => department.name);
  const lastSeen = formatDate(device.lastSeen, 'dateAndTime', language);
  const status = isOnline ? t('devices.online') : t('devices.lastSeen', { time: lastSeen });
  const subtitleParts = [t(`devices.platform.${device.platform}`), ...departmentNames];

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t(`devices.confirm.${kind}.title`, { name }),
      message: t(`devices.confirm.${kind}.message`, { name }),
      confirmLabel: t('devices.revoke'),
      destructive: true,
    });
    if (isConfirmed && (await runWithErrorToast(() => revokeDevice(device.id)))) {
      showToast(t('devices.revoked'));
    }
  }

  return (
    <ListRow
      icon={device.platform === 'web' ? Monitor : mobileIcon}
      tone={isOnline ? 'success' : 'neutral'}
      title={name}
      // The first word sets the writing direction, so it has to be a translated one.
      subtitle={`${status}\n${subtitleParts.join(' · ')}`}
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
