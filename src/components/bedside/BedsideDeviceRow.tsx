import { compact } from 'es-toolkit';
import BedSingle from 'lucide-react-native/icons/bed-single';
import { useTranslation } from 'react-i18next';
import { getBedsideState } from '../../../domain/bedside/deviceState';
import type { BedsideDevice } from '../../../domain/model/bedsideDevice';
import { isDeviceOnline } from '../../../domain/model/device';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { revokeBedsideDevice } from '../../services/bedside/bedsideDevices';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { getServerTime } from '../../services/serverClock';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { BEDSIDE_FAULT_ICONS } from './bedsideIcons';

const STATE_APPEARANCES = {
  online: { icon: BedSingle, tone: 'success' },
  inactive: { icon: BedSingle, tone: 'neutral' },
  lowBattery: { icon: BEDSIDE_FAULT_ICONS.lowBattery, tone: 'warning' },
  offline: { icon: BEDSIDE_FAULT_ICONS.offline, tone: 'warning' },
} as const;

interface BedsideDeviceRowProps {
  device: BedsideDevice;
  /** When `device` was read. Omit it for a live document. */
  readAt?: Date;
  onRevoked?: () => void;
}

export function BedsideDeviceRow({
  device,
  readAt = getServerTime(),
  onRevoked,
}: BedsideDeviceRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { departments, hospital } = useMemberSession();
  const { roomLabel: name, battery } = device;
  const department = departments.find(({ id }) => id === device.departmentId);
  const lastSeen = formatDate(device.lastSeen, 'dateAndTime', language, hospital.timeZone);
  // The first word sets the writing direction, so it has to be a translated one.
  const lines = [
    [
      isDeviceOnline(device, readAt)
        ? t('devices.online')
        : t('devices.lastSeen', { time: lastSeen }),
      battery && t('bedside.devices.battery', { percent: battery.percent }),
    ],
    [t(`devices.platform.${device.platform}`), departments.length > 1 && department?.name],
    [t('devices.setUpBy', { name: device.createdByName })],
  ];

  async function confirmRevocation() {
    const isRevoked = await runDestructiveAction(() => revokeBedsideDevice(device.id), {
      title: t('bedside.devices.revokeTitle', { name }),
      message: t('bedside.devices.revokeMessage'),
      confirmLabel: t('devices.revoke'),
    });
    if (!isRevoked) return;
    showToast(t('devices.revoked'));
    onRevoked?.();
  }

  return (
    <ListRow
      {...STATE_APPEARANCES[getBedsideState(device, readAt)]}
      title={name}
      subtitle={lines.map((parts) => compact(parts).join(' · ')).join('\n')}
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
