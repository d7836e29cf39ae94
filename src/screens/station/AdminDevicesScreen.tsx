import BedSingle from 'lucide-react-native/icons/bed-single';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BedsideDevice } from '../../../domain/model/bedsideDevice';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { BedsideDeviceRow } from '../../components/bedside/BedsideDeviceRow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorState } from '../../components/common/ErrorState';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { LoadingState } from '../../components/common/LoadingState';
import { RecyclingList } from '../../components/common/RecyclingList';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { DeviceRow } from '../../components/station/DeviceRow';
import { useDevices, type NamedDevice } from '../../hooks/station/useDevices';
import { formatDate } from '../../i18n/dateFormats';
import { describeError } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';

type ListItem =
  | { kind: 'heading'; key: 'bedside.devices.title' | 'devices.personal' }
  | { kind: 'noBedside'; key: string }
  | { kind: 'bedside'; key: string; device: BedsideDevice }
  | { kind: 'personal'; key: string; entry: NamedDevice };

/** A hospital can have hundreds of either kind, so both are rows of the recycling list. */
function buildListItems(bedsideDevices: BedsideDevice[], personalDevices: NamedDevice[]) {
  const items: ListItem[] = [{ kind: 'heading', key: 'bedside.devices.title' }];
  for (const device of bedsideDevices) items.push({ kind: 'bedside', key: device.id, device });
  if (bedsideDevices.length === 0) items.push({ kind: 'noBedside', key: 'noBedside' });
  if (personalDevices.length > 0) items.push({ kind: 'heading', key: 'devices.personal' });
  for (const entry of personalDevices)
    items.push({ kind: 'personal', key: entry.device.id, entry });
  return items;
}

export function AdminDevicesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { isLoading, isRefreshing, readAt, refresh, error, retry, ...lists } = useDevices();
  const { sharedPosts, bedsideDevices, personalDevices } = lists;

  const header = (
    <View style={styles.header}>
      <ConnectionBanner />
      {readAt && (
        <View style={styles.status}>
          <AppText variant="secondary" tone="muted">
            {t('devices.checkedAt', { time: formatDate(readAt, 'time', language) })}
          </AppText>
          <Button
            variant="outline"
            icon={RefreshCw}
            label={t('activityLog.refresh')}
            loading={isRefreshing}
            onPress={refresh}
          />
        </View>
      )}
      <ListSection title={t('devices.sharedPosts')}>
        {sharedPosts.map((entry) => (
          <DeviceRow key={entry.device.id} {...entry} readAt={readAt} onRevoked={refresh} />
        ))}
        {sharedPosts.length === 0 && (
          <ListRow
            icon={Tablet}
            tone="neutral"
            title={t('devices.noSharedPosts')}
            subtitle={t('devices.noSharedPostsMessage')}
          />
        )}
      </ListSection>
    </View>
  );

  function renderItem(item: ListItem) {
    if (item.kind === 'heading') {
      return (
        <AppText role="heading" variant="secondaryStrong" tone="muted" style={styles.heading}>
          {t(item.key)}
        </AppText>
      );
    }
    return (
      <Card padded={false} style={styles.card}>
        {item.kind === 'personal' && (
          <DeviceRow {...item.entry} readAt={readAt} onRevoked={refresh} />
        )}
        {item.kind === 'bedside' && (
          <BedsideDeviceRow device={item.device} readAt={readAt} onRevoked={refresh} />
        )}
        {item.kind === 'noBedside' && (
          <ListRow
            icon={BedSingle}
            tone="neutral"
            title={t('bedside.devices.empty')}
            subtitle={t('bedside.devices.emptyMessage')}
          />
        )}
      </Card>
    );
  }

  return (
    <AdminLayout section="AdminDevices" scrollable={false}>
      {error !== undefined && <ErrorState message={describeError(t, error)} onRetry={retry} />}
      {!error && isLoading && <LoadingState />}
      {!error && !isLoading && (
        <View style={styles.list}>
          <RecyclingList
            data={buildListItems(bedsideDevices, personalDevices)}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            ListHeaderComponent={header}
            contentContainerStyle={styles.content}
            renderItem={({ item }) => renderItem(item)}
          />
        </View>
      )}
    </AdminLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The list clips its content, so it extends into the gutter to keep the cards' shadows.
  list: { flex: 1, marginHorizontal: -spacing.sm },
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
  card: { marginBottom: spacing.sm },
}));
