import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { sortByLabel } from '../../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveData';
import { buildCreatorBedsideQuery } from '../../services/bedside/bedsideDevices';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { ErrorState } from '../common/ErrorState';
import { ListSection } from '../common/ListSection';
import { BedsideDeviceRow } from './BedsideDeviceRow';

/**
 * Unlike a shared post, these are kept unless revoked here: each reads nothing of the hospital, and
 * may be a patient's only means of calling.
 */
export function LeaverBedsideDevices({ staff }: { staff: Staff }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const devices = useLiveQuery(buildCreatorBedsideQuery(staff.hospitalId, staff.id));
  if (devices.status === 'error') {
    return <ErrorState title={t('bedside.devices.leaver')} onRetry={devices.retry} />;
  }
  if (!devices.data?.length) return null;
  return (
    <ListSection title={t('bedside.devices.leaver')}>
      <AppText variant="secondary" tone="muted" style={styles.hint}>
        {t('bedside.devices.leaverHint')}
      </AppText>
      {sortByLabel(devices.data, ({ roomLabel }) => roomLabel).map((device) => (
        <BedsideDeviceRow key={device.id} device={device} />
      ))}
    </ListSection>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ hint: { padding: spacing.lg } }));
